const COMBINING_MARKS = /[\u0300-\u036f]/g;

// The iOS keyboard types a typographic apostrophe by default.
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/’/g, "'");
}

/** Returns whether each word of `search` occurs in one of `fields`, ignoring case and accents. */
export function containsEveryWord(fields, search) {
  const text = normalizeText(fields.join(' '));
  return normalizeText(search)
    .split(/[\s,-]+/)
    .every(word => text.includes(word));
}
