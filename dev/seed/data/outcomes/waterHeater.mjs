export default [
  {
    kind: 'current_rise',
    category: 'customer_misuse',
    finding:
      'Owner fitted a 5,500 W lower element in a heater rated for 4,500 W.',
    workDone: 'Installed the rated element. Draw is back to 18.8 A.',
    parts: [{ name: 'Element 4,500 W 240 V', qty: 1 }],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding:
      'Lower element sheath is split and reads to ground. Heavy scale in the tank.',
    workDone:
      'Replaced lower element. Flushed the tank and refilled before restoring power.',
    parts: [
      { name: 'Element 4,500 W 240 V', qty: 1 },
      { name: 'Element gasket', qty: 1 },
    ],
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Lower thermostat opens and closes within a few degrees. Contacts are pitted.',
    workDone: 'Replaced lower thermostat. Set both to 120 °F.',
    parts: [{ name: 'Lower thermostat', qty: 1 }],
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Relief valve is passing hot water to the drain. Expansion tank is waterlogged.',
    workDone:
      'Replaced relief valve and expansion tank. Matched the precharge to house pressure.',
    parts: [
      { name: 'T&P relief valve 3/4 in', qty: 1 },
      { name: 'Expansion tank 2 gal', qty: 1 },
    ],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding:
      'High limit has tripped. Upper thermostat sticks closed. Both elements read 12.8 ohms.',
    workDone:
      'Replaced upper thermostat. Watched it hand over to the lower element and shut off.',
    parts: [{ name: 'Upper thermostat with high limit', qty: 1 }],
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding:
      'Tank is leaking at a seam and has soaked the insulation. Breaker tripped.',
    workDone:
      'Shut off water and power and drained the tank. Quoted a replacement.',
    fixed: false,
    followUp: true,
  },
  {
    kind: 'no_draw',
    category: 'false_alarm',
    finding:
      'Customer turned the breaker off before a trip. Elements and thermostats test fine.',
    workDone: 'Confirmed the tank was full and restored power.',
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding:
      'Terminal at the upper thermostat is loose, with scorched insulation.',
    workDone: 'Replaced thermostat and remade the connection. Draw is steady.',
    parts: [{ name: 'Upper thermostat with high limit', qty: 1 }],
    pictureNames: ['burnedTerminal'],
  },
];
