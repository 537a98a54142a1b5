import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import { format as formatUrl } from 'node:url';
import { createAdaptorServer } from '@hono/node-server';
import { createApp } from './app.js';

async function readTlsOptions({ tlsCertFile, tlsKeyFile }) {
  return {
    createServer: https.createServer,
    serverOptions: {
      cert: await readFile(tlsCertFile),
      key: await readFile(tlsKeyFile),
    },
  };
}

/** Listens on the configured address and returns `{ url, stop }`. `stop` drains open requests. */
export async function startServer(dependencies) {
  const { config } = dependencies;
  const server = createAdaptorServer({
    fetch: createApp(dependencies).fetch,
    ...(config.tlsCertFile && (await readTlsOptions(config))),
  });
  await once(server.listen(config.port, config.host), 'listening');

  return {
    url: formatUrl({
      protocol: config.tlsCertFile ? 'https' : 'http',
      hostname: config.host,
      port: server.address().port,
    }),
    stop: () => once(server.close(), 'close'),
  };
}
