import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

async function forwardRequest({ method, url, headers }, body) {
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
 */
export async function startFaultProxy() {
  const server = http.createServer(async (request, response) => {
    // A client that timed out or was aborted has closed the connection mid-body.
    const body = await buffer(request).catch(() => null);
    const reply =
      body &&
      (await proxy.handleRequest(request, () => forwardRequest(request, body)));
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
