import os from 'node:os';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import * as v from 'valibot';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];
const PORT_MESSAGE = 'PORT must be an integer from 0 to 65535';

function resolveServerPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

function getDefaultDatabaseUrl() {
  const username = encodeURIComponent(os.userInfo().username);
  return `postgres://${username}@127.0.0.1:5432/inrush`;
}

const environmentSchema = v.pipe(
  v.object({
    DATABASE_URL: v.optional(
      v.pipe(
        v.string(),
        v.regex(
          /^postgres(ql)?:\/\//,
          'DATABASE_URL must start with postgres://',
        ),
      ),
      getDefaultDatabaseUrl,
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65535, PORT_MESSAGE),
    ),
    PHOTO_DIRECTORY: v.optional(v.string(), resolveServerPath('photos')),
    TLS_CERT_FILE: v.optional(v.string()),
    TLS_KEY_FILE: v.optional(v.string()),
    TRUST_PROXY: v.optional(
      v.picklist(['true', 'false'], 'TRUST_PROXY must be true or false'),
    ),
  }),
  v.check(
    env => Boolean(env.TLS_CERT_FILE) === Boolean(env.TLS_KEY_FILE),
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  ),
  v.check(
    env =>
      LOOPBACK_HOSTS.includes(env.HOST) ||
      Boolean(env.TLS_CERT_FILE) ||
      env.TRUST_PROXY === 'true',
    'A HOST other than loopback requires TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY=true',
  ),
);

/** Validates `environment` and returns the settings. An empty variable counts as unset. */
export function parseConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const env = v.parse(environmentSchema, Object.fromEntries(nonEmptyEntries));
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    photoDirectory: env.PHOTO_DIRECTORY,
    tlsCertFile: env.TLS_CERT_FILE,
    tlsKeyFile: env.TLS_KEY_FILE,
    trustProxy: env.TRUST_PROXY === 'true',
  };
}

/** Returns the settings from the process environment, which overrides server/.env. */
export function loadConfig() {
  dotenv.config({ path: resolveServerPath('.env'), quiet: true });
  return parseConfig(process.env);
}
