const WELL_PUMP = {
  equipmentClass: 'wellPump',
  type: 'well_pump',
  trade: 'well',
  poles: 2,
};
const SEPTIC_PUMP = {
  equipmentClass: 'septicPump',
  type: 'septic_pump',
  trade: 'septic',
  poles: 1,
  breakerAmps: 20,
};
const APPLIANCE = { type: 'appliance', trade: 'appliance' };

/**
 * Monitored circuits by slot label. `equipmentClass` selects the signature, the outcomes and the
 * picture. Each of `models` is [make, model].
 */
export const CIRCUITS = {
  'Heat pump': {
    equipmentClass: 'heatPump',
    type: 'hvac',
    trade: 'hvac',
    poles: 2,
    breakerAmps: 40,
    baselineAmps: 16.2,
    models: [
      ['Carrier', '25HCE448A003'],
      ['Trane', '4TWR4042G1000A'],
      ['Lennox', 'ML14XP1-048'],
      ['Goodman', 'GSZ140421'],
    ],
  },
  'Water heater': {
    equipmentClass: 'waterHeater',
    type: 'water_heater',
    trade: 'plumbing',
    poles: 2,
    breakerAmps: 30,
    baselineAmps: 18.8,
    models: [
      ['Rheem', 'XE50M06ST45U1'],
      ['A. O. Smith', 'ENT-50'],
      ['Bradford White', 'RE350S6'],
    ],
  },
  'Well pump': {
    ...WELL_PUMP,
    breakerAmps: 30,
    baselineAmps: 9.4,
    models: [
      ['Goulds', '10GS15'],
      ['Grundfos', '16S15-14'],
      ['Goulds', '18GS15'],
    ],
  },
  'Barn well': {
    ...WELL_PUMP,
    breakerAmps: 25,
    baselineAmps: 8.2,
    models: [
      ['Goulds', '10GS10'],
      ['Grundfos', '10S10-15'],
    ],
  },
  'Booster pump': {
    ...WELL_PUMP,
    equipmentClass: 'boosterPump',
    breakerAmps: 20,
    baselineAmps: 7.1,
    models: [
      ['Goulds', 'J10S'],
      ['Sta-Rite', 'HNE'],
    ],
  },
  'Septic pump': {
    ...SEPTIC_PUMP,
    baselineAmps: 10.2,
    models: [
      ['Zoeller', 'N153'],
      ['Liberty', 'FL51M'],
    ],
  },
  'Effluent pump': {
    ...SEPTIC_PUMP,
    baselineAmps: 8.2,
    models: [
      ['Zoeller', 'N152'],
      ['Liberty', '280'],
    ],
  },
  Refrigerator: {
    ...APPLIANCE,
    equipmentClass: 'refrigerator',
    poles: 1,
    breakerAmps: 20,
    baselineAmps: 1.6,
    models: [
      ['Whirlpool', 'WRS325SDHZ'],
      ['GE', 'GSS25GYPFS'],
      ['Frigidaire', 'FFSS2615TS'],
    ],
  },
  Dryer: {
    ...APPLIANCE,
    equipmentClass: 'dryer',
    poles: 2,
    breakerAmps: 30,
    baselineAmps: 22.5,
    models: [
      ['Maytag', 'MEDC465HW'],
      ['Speed Queen', 'DR5003WE'],
      ['Whirlpool', 'WED4815EW'],
      ['GE', 'GTD42EASJWW'],
    ],
  },
};
