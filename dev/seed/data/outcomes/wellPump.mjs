export default [
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding:
      'Run capacitor in the control box is bulged and reads 4 µF against a 10 µF rating. Windings test fine.',
    workDone:
      'Replaced capacitor and relay. Draw is back to baseline over three cycles.',
    parts: [
      { name: 'Run capacitor 10 µF', qty: 1 },
      { name: 'Start relay', qty: 1 },
    ],
    pictureNames: ['capacitor'],
  },
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding:
      'Pump runs above service factor amps with good voltage and a good control box. Sand in the filter.',
    workDone:
      'Tested motor and cable. Booked the hoist truck to pull the pump.',
    fixed: false,
    followUp: true,
  },
  {
    kind: 'current_drop',
    category: 'other',
    finding:
      'Water level draws down to the intake after 20 minutes and the pump breaks suction.',
    workDone: 'Installed dry-run protection. Recommended a yield test.',
    parts: [{ name: 'Pump protector 230 V', qty: 1 }],
    followUp: true,
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding: 'Pressure tank is waterlogged. Water comes out of the air valve.',
    workDone:
      'Replaced pressure tank. Set precharge to 38 psi for the 40/60 switch.',
    parts: [
      { name: 'Pressure tank 44 gal', qty: 1 },
      { name: 'Tank tee kit', qty: 1 },
    ],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Tank precharge is down to 14 psi. Air valve core leaks; the diaphragm holds.',
    workDone:
      'Replaced valve core. Drained the tank and recharged it to 38 psi.',
    parts: [{ name: 'Air valve core', qty: 1 }],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding:
      'Pressure switch contacts are burned and the nipple is plugged with iron.',
    workDone: 'Replaced pressure switch. Cuts in at 40 psi and out at 60.',
    parts: [
      { name: 'Pressure switch 40/60', qty: 1 },
      { name: 'Brass nipple 1/4 in', qty: 1 },
    ],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'no_draw',
    category: 'false_alarm',
    finding:
      'Nobody used water for two days. System holds 54 psi and the pump starts at cut-in.',
    workDone: 'Ran three cycles. No repair needed.',
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding: 'Line terminal in the control box is loose and has been arcing.',
    workDone: 'Replaced control box. Cut back the burned lead. Draw is steady.',
    parts: [{ name: 'Control box 230 V', qty: 1 }],
    pictureNames: ['burnedTerminal'],
  },
];
