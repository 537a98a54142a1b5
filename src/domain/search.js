// The iOS keyboard types a typographic apostrophe by default.
function normalizeText(text) {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Returns whether each word of `search` occurs in one of `fields`, ignoring case. */
export function containsEveryWord(fields, search) {
  const text = normalizeText(fields.join(' '));
  return normalizeText(search)
    .split(/[\s,]+/)
    .every(word => text.includes(word));
}
