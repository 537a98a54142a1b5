export default [
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding:
      'Dual run capacitor is bulged. Compressor side reads 31 µF against a 45 µF rating.',
    workDone:
      'Replaced run capacitor. Draw is back to baseline over two full cycles.',
    parts: [{ name: 'Dual run capacitor 45/5 µF', qty: 1 }],
    pictureNames: ['capacitor'],
  },
  {
    kind: 'current_rise',
    category: 'customer_misuse',
    finding:
      'Filter is packed and half the supply registers are shut. Head pressure runs high in heat mode.',
    workDone:
      'Replaced filter and opened registers. Showed the customer how to check it monthly.',
    parts: [{ name: 'Pleated filter 16x25x1', qty: 1 }],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding:
      'Low suction pressure and high superheat. Oil stain and bubbles at the service port core.',
    workDone:
      'Replaced valve core. Leak-checked and weighed in the nameplate charge.',
    parts: [
      { name: 'Valve core', qty: 1 },
      { name: 'R-410A, lb', qty: 3 },
    ],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding:
      'Charge is low. Detector picks up a leak at the indoor coil return bends.',
    workDone:
      'Located leak and ordered a coil. Customer knows to leave the outdoor unit off.',
    fixed: false,
    followUp: true,
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Outdoor fan motor stalls when hot and the unit trips on its pressure switch.',
    workDone: 'Replaced fan motor and capacitor. Ran 30 minutes with no trip.',
    parts: [
      { name: 'Outdoor fan motor 1/4 hp', qty: 1 },
      { name: 'Run capacitor 5 µF', qty: 1 },
    ],
  },
  {
    kind: 'short_cycling',
    category: 'other',
    finding:
      'New thermostat was set up for electric heat at 9 cycles per hour.',
    workDone:
      'Set thermostat up for a heat pump. Turned on the 5-minute compressor delay.',
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding:
      '24 V at the contactor coil but it does not pull in. Coil reads open.',
    workDone: 'Replaced contactor. Unit starts and runs normally.',
    parts: [{ name: 'Contactor 2-pole 40 A', qty: 1 }],
  },
  {
    kind: 'no_draw',
    category: 'false_alarm',
    finding:
      'Thermostat was switched off while the floors were refinished. Unit runs normally.',
    workDone: 'Ran one full cycle. No repair needed.',
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding: 'Line terminal in the outdoor disconnect is loose and discolored.',
    workDone:
      'Replaced disconnect. Cut back to clean copper and torqued the lugs.',
    parts: [{ name: 'Pull-out disconnect 60 A', qty: 1 }],
    pictureNames: ['burnedTerminal'],
  },
];
