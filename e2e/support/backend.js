import { randomUUID } from 'node:crypto';

async function fetchJson(url, options) {
  // An idle keep-alive connection can close just as it is reused, and fetch does not retry.
  const response = await fetch(url, {
    ...options,
    headers: { ...options.headers, connection: 'close' },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${options.method} ${url} failed with ${response.status}: ${text}`,
    );
  }
  return text === '' ? undefined : JSON.parse(text);
}

function callControl(operation, ...operationArguments) {
  return fetchJson(process.env.TEST_CONTROL_URL, {
    method: 'POST',
    body: JSON.stringify({ operation, operationArguments }),
  });
}

export const seedDatabase = () => callControl('seedDatabase');
export const runSql = (text, ...values) => callControl('runSql', text, values);

/** `options` become flags: `{ timeZone: 'UTC' }` is `--time-zone UTC`, and `id` is the positional argument. */
export function runAdminCommand(command, { id, ...options } = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`,
    value,
  ]);
  return callControl(
    'runAdminCommand',
    ...command.split(' '),
    ...(id ? [id] : []),
    ...flags,
  );
}

/** Calls the API directly, as another phone or the monitoring platform would. */
export function callApi(token, method, path, body) {
  return fetchJson(process.env.TEST_API_URL + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    },
  });
}
