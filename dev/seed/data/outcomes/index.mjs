import boosterPump from './boosterPump.mjs';
import dryer from './dryer.mjs';
import heatPump from './heatPump.mjs';
import refrigerator from './refrigerator.mjs';
import septicPump from './septicPump.mjs';
import waterHeater from './waterHeater.mjs';
import wellPump from './wellPump.mjs';

export const OUTCOME_DEFAULTS = {
  parts: [],
  pictureNames: [],
  fixed: true,
  followUp: false,
};

/** Each outcome explains an event of its `kind`. */
export const OUTCOMES_BY_EQUIPMENT_CLASS = {
  boosterPump,
  dryer,
  heatPump,
  refrigerator,
  septicPump,
  waterHeater,
  wellPump,
};
