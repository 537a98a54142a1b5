export default [
  {
    kind: 'current_rise',
    category: 'customer_misuse',
    finding:
      'Wipes are wrapped around the impeller. The outlet filter is missing.',
    workDone:
      'Cleared impeller and fitted a filter. Went over what not to flush.',
    parts: [{ name: 'Effluent filter 4 in', qty: 1 }],
  },
  {
    kind: 'current_rise',
    category: 'equipment_fault',
    finding:
      'Pump hums and turns slowly with a clear impeller. Lower bearing is rough.',
    workDone: 'Replaced pump. Drawdown test matches the design dose.',
    parts: [
      { name: 'Effluent pump 1/2 hp', qty: 1 },
      { name: 'PVC union 1-1/2 in', qty: 1 },
    ],
  },
  {
    kind: 'current_drop',
    category: 'equipment_fault',
    finding:
      'Pump is air locked. The weep hole below the check valve is plugged.',
    workDone:
      'Cleared weep hole. Pumped the chamber down and tested the alarm.',
  },
  {
    kind: 'current_drop',
    category: 'other',
    finding:
      'Pump runs near shutoff head. Very little flow at the ends of the laterals.',
    workDone:
      'Flushed two laterals. The rest need jetting. Asked the customer to limit water use.',
    fixed: false,
    followUp: true,
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Check valve flapper is torn, so each dose runs back and restarts the pump.',
    workDone: 'Replaced check valve. Level holds after shutoff.',
    parts: [{ name: 'Check valve 1-1/2 in', qty: 1 }],
  },
  {
    kind: 'short_cycling',
    category: 'equipment_fault',
    finding:
      'Float tether has slipped and leaves only 2 inches between on and off.',
    workDone: 'Reset tether to the design dose. Clamped it to the float tree.',
    parts: [{ name: 'Float clamp', qty: 2 }],
  },
  {
    kind: 'no_draw',
    category: 'equipment_fault',
    finding:
      'Pump runs in Hand but not in Auto. Float stays open when raised. Level is above the alarm.',
    workDone: 'Replaced pump float. Pumped down and tested the alarm.',
    parts: [{ name: 'Pump float switch 20 ft', qty: 1 }],
  },
  {
    kind: 'no_draw',
    category: 'false_alarm',
    finding: 'House was empty for a week. Level is below the on float.',
    workDone: 'Tested floats, pump and alarm. No repair needed.',
  },
  {
    kind: 'noise',
    category: 'wiring',
    finding:
      'Pump terminal in the control box is corroded and scorched. Conduit from the tank was never sealed.',
    workDone: 'Replaced terminal block and sealed the conduit.',
    parts: [
      { name: 'Terminal block', qty: 1 },
      { name: 'Conduit seal', qty: 1 },
    ],
    pictureNames: ['burnedTerminal'],
  },
];
