/**
 * How each class of equipment draws current. Runs are longer and start-up peaks lower than real
 * ones, so that a day stays legible in a sparkline. `ampsRatios` is currentAmps ÷ baselineAmps
 * for each event kind.
 */
const PUMP_AMPS_RATIOS = {
  current_rise: 1.57,
  current_drop: 0.62,
  short_cycling: 1.21,
  no_draw: 0,
  noise: 1.14,
};
const COMPRESSOR_AMPS_RATIOS = {
  current_rise: 1.38,
  current_drop: 0.66,
  short_cycling: 1.2,
  no_draw: 0,
  noise: 1.18,
};
const HEATER_AMPS_RATIOS = {
  current_rise: 1.22,
  current_drop: 0.5,
  short_cycling: 1,
  no_draw: 0,
  noise: 0.86,
};

export const SIGNATURES = {
  heatPump: {
    periodMinutes: 205,
    runMinutes: 85,
    inrushRatio: 1.22,
    powerFactor: 0.94,
    ampsRatios: COMPRESSOR_AMPS_RATIOS,
  },
  waterHeater: {
    periodMinutes: 240,
    runMinutes: 75,
    inrushRatio: 1,
    powerFactor: 1,
    ampsRatios: HEATER_AMPS_RATIOS,
  },
  wellPump: {
    periodMinutes: 190,
    runMinutes: 70,
    inrushRatio: 1.16,
    powerFactor: 0.957,
    ampsRatios: PUMP_AMPS_RATIOS,
  },
  boosterPump: {
    periodMinutes: 220,
    runMinutes: 70,
    inrushRatio: 1.18,
    powerFactor: 0.85,
    ampsRatios: PUMP_AMPS_RATIOS,
  },
  septicPump: {
    periodMinutes: 235,
    runMinutes: 60,
    inrushRatio: 1.2,
    powerFactor: 0.82,
    ampsRatios: PUMP_AMPS_RATIOS,
  },
  refrigerator: {
    periodMinutes: 185,
    runMinutes: 90,
    inrushRatio: 1.4,
    powerFactor: 0.88,
    ampsRatios: COMPRESSOR_AMPS_RATIOS,
  },
  dryer: {
    periodMinutes: 330,
    runMinutes: 75,
    inrushRatio: 1.08,
    powerFactor: 0.99,
    // With no heat, only the drum motor draws current.
    ampsRatios: { ...HEATER_AMPS_RATIOS, current_drop: 0.2 },
  },
};
