/** Returns the environment of a child process that uses `config` and serves HTTP on a free port. */
export function buildEnvironment({ databaseUrl, photoDirectory }) {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    // An empty value overrides server/.env and counts as unset.
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
  };
}
