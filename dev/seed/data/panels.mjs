/**
 * Panels by kind of property. `labels` maps a slot number to a key of CIRCUITS, and
 * `unmonitoredAmps` maps a slot number to the rating of an unlabelled 1-pole breaker.
 */
const RURAL_MAIN_PANEL = {
  name: 'Main panel',
  mainAmps: 200,
  labels: {
    1: 'Heat pump',
    2: 'Water heater',
    5: 'Well pump',
    6: 'Refrigerator',
    8: 'Dryer',
    9: 'Septic pump',
  },
  unmonitoredAmps: { 11: 15, 12: 20, 13: 15, 14: 20 },
};

export const PANEL_LAYOUTS = {
  town: [
    {
      name: 'Main panel',
      mainAmps: 150,
      labels: {
        1: 'Heat pump',
        2: 'Dryer',
        5: 'Water heater',
        6: 'Refrigerator',
      },
      unmonitoredAmps: { 8: 20, 9: 15, 10: 20, 11: 15, 12: 15 },
    },
  ],
  acreage: [RURAL_MAIN_PANEL],
  hillside: [
    {
      ...RURAL_MAIN_PANEL,
      labels: {
        ...RURAL_MAIN_PANEL.labels,
        9: 'Effluent pump',
        15: 'Booster pump',
      },
    },
  ],
  farm: [
    RURAL_MAIN_PANEL,
    {
      name: 'Barn panel',
      mainAmps: 100,
      labels: { 1: 'Barn well' },
      unmonitoredAmps: { 2: 20, 4: 20, 5: 15 },
    },
  ],
};
