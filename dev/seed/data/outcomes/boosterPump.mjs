export default [
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding:
      'Shaft seal has leaked into the front bearing. Shaft is stiff by hand.',
    workDone: 'Replaced motor and shaft seal. Draw is back to 7.1 A.',
    parts: [
      { name: 'Jet pump motor 1 hp', qty: 1 },
      { name: 'Shaft seal kit', qty: 1 },
    ],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding: 'Pump is losing prime through a cracked suction union.',
    workDone:
      'Replaced union and primed the pump. Reaches cut-out in 70 seconds.',
    parts: [{ name: 'PVC union 1-1/4 in', qty: 1 }],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Pressure bleeds back through the check valve with the house valve shut.',
    workDone: 'Replaced check valve. Holds pressure for 20 minutes.',
    parts: [{ name: 'Check valve 1-1/4 in', qty: 1 }],
    pictureNames: ['pressureGauge'],
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding: 'Motor lead is loose and scorched at the pressure switch.',
    workDone: 'Replaced pressure switch and remade the lead.',
    parts: [{ name: 'Pressure switch 40/60', qty: 1 }],
    pictureNames: ['burnedTerminal'],
  },
];
