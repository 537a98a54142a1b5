import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import { format as formatUrl } from 'node:url';
import { createAdaptorServer } from '@hono/node-server';
import { createApp } from './app.js';
import { startPushServer } from './push/server.js';

async function readTlsOptions({ tlsCertFile, tlsKeyFile }) {
  return {
    createServer: https.createServer,
    serverOptions: {
      cert: await readFile(tlsCertFile),
      key: await readFile(tlsKeyFile),
    },
  };
}

/**
 * Listens on the configured address and returns `{ url, stop }`.
 * `stop` drains open requests and closes push sockets.
 */
export async function startServer(dependencies, { pushTimings } = {}) {
  const { config } = dependencies;
  const tlsOptions = config.tlsCertFile && (await readTlsOptions(config));
  const pushServer = await startPushServer(dependencies, pushTimings);
  const server = createAdaptorServer({
    fetch: createApp({ ...dependencies, pushServer }).fetch,
    websocket: { server: pushServer.webSocketServer },
    ...tlsOptions,
  });
  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    await pushServer.stop();
    throw error;
  }

  return {
    url: formatUrl({
      protocol: config.tlsCertFile ? 'https' : 'http',
      hostname: config.host,
      port: server.address().port,
    }),
    stop: () => Promise.all([once(server.close(), 'close'), pushServer.stop()]),
  };
}
