import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import { createSecureContext } from 'node:tls';
import { format as formatUrl } from 'node:url';
import { createAdaptorServer } from '@hono/node-server';
import { createApp } from './app.js';
import { startPushServer } from './push/server.js';

// A proxy must close an idle connection first. Otherwise it can reuse one that Node is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const DRAIN_TIMEOUT_MS = 20_000;

const RESPONSE_HEADERS = new Map([
  // The app treats a response without this header, such as a captive portal's, as a network error.
  ['Inrush-Api', '1'],
  // Responses hold personal data that must not outlive sign-out in the phone's HTTP cache.
  ['Cache-Control', 'no-store'],
]);

async function readTlsOptions({ tlsCertFile, tlsKeyFile }) {
  try {
    const serverOptions = {
      cert: await readFile(tlsCertFile),
      key: await readFile(tlsKeyFile),
    };
    // Throws for invalid PEM, or a key that does not match the certificate.
    createSecureContext(serverOptions);
    return { createServer: https.createServer, serverOptions };
  } catch (error) {
    throw new Error(
      `Cannot load TLS_CERT_FILE and TLS_KEY_FILE (${error.message})`,
      { cause: error },
    );
  }
}

function createHttpServer(app, options) {
  const server = createAdaptorServer({
    ...options,
    async fetch(request, bindings) {
      const response = await app.fetch(request, bindings);
      // A WebSocket upgrade emits no "request" event, so the listener below misses it.
      if (!bindings.outgoing) {
        RESPONSE_HEADERS.forEach((value, name) =>
          response.headers.set(name, value),
        );
      }
      // server.close() ends only idle connections. A busy one would otherwise be served forever.
      if (!server.listening) {
        response.headers.set('Connection', 'close');
      }
      return response;
    },
  });
  // Unlike middleware, this also covers an invalid URL, which is refused before it reaches Hono.
  server.prependListener('request', (_, response) =>
    response.setHeaders(RESPONSE_HEADERS),
  );
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  return server;
}

async function drainRequests(server, logger, timeoutMs) {
  const timer = setTimeout(() => {
    logger.warn({ timeoutMs }, 'Closing connections with unfinished requests');
    server.closeAllConnections();
  }, timeoutMs);
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/**
 * Listens on the configured address and returns `{ url, stop }`.
 * `stop` closes push sockets and gives open requests `drainTimeoutMs` to finish.
 */
export async function startServer(
  dependencies,
  { pushTimings, drainTimeoutMs = DRAIN_TIMEOUT_MS } = {},
) {
  const { config, logger } = dependencies;
  const tlsOptions = config.tlsCertFile && (await readTlsOptions(config));
  const pushServer = await startPushServer(dependencies, pushTimings);
  const server = createHttpServer(createApp({ ...dependencies, pushServer }), {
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
    stop: () =>
      Promise.all([
        drainRequests(server, logger, drainTimeoutMs),
        pushServer.stop(),
      ]),
  };
}
