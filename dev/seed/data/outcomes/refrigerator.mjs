export default [
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding: 'Condenser fan is seized and the coil is matted with pet hair.',
    workDone: 'Replaced fan motor and cleaned the coil. Draw is back to 1.6 A.',
    parts: [{ name: 'Condenser fan motor', qty: 1 }],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding:
      'Only the first pass of the evaporator frosts. Sealed system has lost its charge.',
    workDone:
      'Confirmed the leak. Customer is checking the sealed-system warranty.',
    fixed: false,
    followUp: true,
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Compressor clicks off on its overload. Start relay rattles and smells burned. Windings test fine.',
    workDone:
      'Replaced start relay and overload. Compressor starts every time.',
    parts: [{ name: 'Start relay and overload kit', qty: 1 }],
  },
  {
    kind: 'no_draw',
    category: 'false_alarm',
    finding: 'Customer unplugged it overnight to defrost and clean.',
    workDone: 'Checked that it pulls down normally. No repair needed.',
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding:
      'Receptacle terminal is loose and scorched behind the refrigerator.',
    workDone:
      'Moved the refrigerator to another circuit. An electrician needs to replace the receptacle.',
    pictureNames: ['burnedTerminal'],
    fixed: false,
    followUp: true,
  },
];
