export default [
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding: 'Heating coil has sagged onto its housing and reads to ground.',
    workDone: 'Replaced heating element. Heat now cycles off normally.',
    parts: [{ name: 'Heating element', qty: 1 }],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding: 'Drum turns with no heat. Heating element reads open.',
    workDone: 'Replaced element and thermal cutoff. Vent airflow is good.',
    parts: [
      { name: 'Heating element', qty: 1 },
      { name: 'Thermal cutoff kit', qty: 1 },
    ],
  },
  {
    kind: 'short_cycling',
    category: 'customer_misuse',
    finding:
      'Dryer was pushed back onto its vent hose. Heater cycles on the high limit.',
    workDone: 'Replaced vent hose and cleaned the duct.',
    parts: [
      { name: 'Semi-rigid duct 4 in', qty: 1 },
      { name: 'Duct clamp', qty: 2 },
    ],
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding: 'Thermal fuse is open. Outside hood is blocked with lint.',
    workDone: 'Replaced thermal fuse and cleared the vent.',
    parts: [{ name: 'Thermal fuse', qty: 1 }],
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding:
      'Cord terminal is loose and the terminal block has started to melt.',
    workDone: 'Replaced terminal block and cord.',
    parts: [
      { name: 'Terminal block kit', qty: 1 },
      { name: 'Dryer cord 4-wire 30 A', qty: 1 },
    ],
    pictureNames: ['burnedTerminal'],
  },
];
