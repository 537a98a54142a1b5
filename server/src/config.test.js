import { expect, test } from 'vitest';
import { parseConfig } from './config.js';

test('listens on loopback by default', () => {
  expect(parseConfig({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/inrush' }, 'DATABASE_URL'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE'],
  [{ HOST: '0.0.0.0' }, 'HOST'],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, 'HOST'],
])('rejects %j and names %s', (environment, variableName) => {
  expect(() => parseConfig(environment)).toThrow(variableName);
});

test.each([
  { TRUST_PROXY: 'true' },
  { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
])('accepts a public HOST with %j', environment => {
  expect(parseConfig({ HOST: '0.0.0.0', ...environment }).host).toBe('0.0.0.0');
});
