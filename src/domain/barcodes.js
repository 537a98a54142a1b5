import { sanitizeText } from './validation';

const SYMBOLOGY_PREFIX = /^\][a-z]\d/i;
// iOS reports a 12-digit UPC-A code as EAN-13, with a leading zero.
const UPC_PADDING = /^0(?=\d{12}$)/;

/** Removes what a scanner adds to the printed code: an AIM prefix such as "]C1", and UPC-A padding. */
export function normalizeBarcode(rawValue) {
  return sanitizeText(rawValue)
    .replace(SYMBOLOGY_PREFIX, '')
    .trim()
    .replace(UPC_PADDING, '');
}

export function isSameSensorId(first, second) {
  return (
    normalizeBarcode(first).toUpperCase() ===
    normalizeBarcode(second).toUpperCase()
  );
}
