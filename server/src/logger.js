import pino from 'pino';

/** Omits every other property: a PostgreSQL error's `detail` and `where` can quote a whole row. */
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

/** Returns a JSON logger that writes to `destination`, by default standard output. */
export function createLogger(destination) {
  return pino({ serializers: { error: serializeError } }, destination);
}
