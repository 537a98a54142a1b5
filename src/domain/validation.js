import * as v from 'valibot';

// The server refuses NUL and unpaired surrogates, which pasted text can contain invisibly.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function sanitizeText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Returns a schema for typed text. As on the server, length is in UTF-16 code units after trimming. */
export function createTextSchema({
  maxLength,
  minLength = 0,
  minLengthMessage,
}) {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.minLength(minLength, minLengthMessage),
    v.maxLength(
      maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer`,
    ),
  );
}

/** Returns the first message for each invalid field of `values`, by dot path. */
export function getFieldErrors(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  const errors = {};
  for (const issue of issues) {
    errors[v.getDotPath(issue)] ??= issue.message;
  }
  return errors;
}
