import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Returns a reply that the app takes for the API's own. */
export function createApiReply(status, body, headers) {
  return {
    status,
    headers: { 'inrush-api': '1', ...headers },
    body: JSON.stringify(body),
  };
}

export function createCaptivePortalReply(status) {
  return {
    status,
    headers: { 'content-type': 'text/html' },
    body: '<html><body>Accept the terms to use this Wi-Fi</body></html>',
  };
}

async function forwardRequest({ method, url, headers, body }) {
  const request = http.request(process.env.TEST_API_URL + url, {
    method,
    headers,
    agent: false,
  });
  const [response] = await once(request.end(body), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}

/**
 * Starts the network between one phone and the server. `proxy.handleRequest(request, forward)`
 * returns the `{ status, headers, body }` to deliver, or nothing to drop the connection.
 * `request` is `{ method, url, headers, body }`.
 */
export async function startFaultProxy() {
  const server = http.createServer(async (message, response) => {
    const { method, url, headers } = message;
    // A client that timed out or was aborted has closed the connection mid-body.
    const body = await buffer(message).catch(() => null);
    const request = { method, url, headers, body };
    const reply =
      body &&
      (await proxy.handleRequest(request, () => forwardRequest(request)));
    if (reply) {
      response
        .writeHead(reply.status, { ...reply.headers, connection: 'close' })
        .end(reply.body);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    handleRequest: (request, forward) => forward(),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return proxy;
}
