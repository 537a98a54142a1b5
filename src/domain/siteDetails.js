import * as v from 'valibot';
import { createTextSchema } from './validation';

// About 0.1 m.
const PIN_DECIMAL_COUNT = 6;

export const EMPTY_SITE_DETAILS = {
  address: '',
  locality: '',
  customerFirstName: '',
  lat: '',
  lng: '',
  accessNotes: '',
};

function createRequiredTextSchema(maxLength, minLengthMessage) {
  return createTextSchema({ minLength: 1, maxLength, minLengthMessage });
}

function createCoordinateSchema(maxDegrees) {
  const message = `Use a number from -${maxDegrees} to ${maxDegrees}`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Set the pin'),
    // Some keypads type a decimal comma, and pasted coordinates can have a Unicode minus sign.
    v.transform(text => Number(text.replace(',', '.').replace('−', '-'))),
    v.number(message),
    v.minValue(-maxDegrees, message),
    v.maxValue(maxDegrees, message),
  );
}

const pinSchema = v.object({
  lat: createCoordinateSchema(90),
  lng: createCoordinateSchema(180),
});

export const siteDetailsSchema = v.object({
  address: createRequiredTextSchema(200, 'Enter the street address'),
  locality: createRequiredTextSchema(80, 'Enter the town'),
  customerFirstName: createRequiredTextSchema(60, 'Enter a first name'),
  accessNotes: createTextSchema({ maxLength: 1000 }),
  ...pinSchema.entries,
});

/** Returns the form values, all text, of an API site. */
export function toSiteDetails(site) {
  return Object.fromEntries(
    Object.keys(EMPTY_SITE_DETAILS).map(name => [
      name,
      String(site[name] ?? ''),
    ]),
  );
}

/** Returns the `{ lat, lng }` of form values, or null while either is invalid. */
export function parsePin(details) {
  const { success, output } = v.safeParse(pinSchema, details);
  return success ? output : null;
}

export function toPinValues({ lat, lng }) {
  return {
    lat: lat.toFixed(PIN_DECIMAL_COUNT),
    lng: lng.toFixed(PIN_DECIMAL_COUNT),
  };
}
