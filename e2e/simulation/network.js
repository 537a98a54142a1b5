import { createDeferred } from '../support/createDeferred';
import {
  createApiReply,
  createCaptivePortalReply,
  startFaultProxy,
} from '../support/faultProxy';

const SERVER_ERROR_REPLY = createApiReply(500, { code: 'internal_error' });

const PATTERNS_BY_REQUEST_KIND = {
  transition: /^POST \/dispatches\//,
  outcome: /^POST \/outcomes/,
  photo: /^POST \/photos/,
  read: /^GET \/dispatches/,
  refresh: /^POST \/auth\/refresh/,
};

async function truncateReply(forward, length) {
  const { status, body } = await forward();
  return { ...createApiReply(status), body: body.subarray(0, length) };
}

const FAULTS = {
  droppedRequest: () => null,
  droppedResponse: forward => forward().then(() => null),
  truncatedResponse: forward => truncateReply(forward, 20),
  emptyResponse: forward => truncateReply(forward, 0),
  serverErrorBeforeCommit: () => SERVER_ERROR_REPLY,
  serverErrorAfterCommit: forward => forward().then(() => SERVER_ERROR_REPLY),
  rateLimit: () => createApiReply(429, { code: 'rate_limited' }),
  captivePortal200: () => createCaptivePortalReply(200),
  captivePortal401: () => createCaptivePortalReply(401),
  captivePortal403: () => createCaptivePortalReply(403),
};

export const FAULT_NAMES = Object.keys(FAULTS);

function getRequestKind({ method, url }) {
  return Object.keys(PATTERNS_BY_REQUEST_KIND).find(kind =>
    PATTERNS_BY_REQUEST_KIND[kind].test(`${method} ${url}`),
  );
}

/** Starts the network of `device`. `exchanges` lists each request that reached the server, with its reply. */
export async function startNetwork(device, countEvent) {
  const proxy = await startFaultProxy();
  const faultNamesByKind = new Map();
  let readDelay = null;

  const network = {
    url: proxy.url,
    exchanges: [],
    pendingCount: 0,
    finishedCount: 0,
    stop: proxy.stop,
    clearFaults: () => faultNamesByKind.clear(),

    /** Applies one of `faultNames` to each of the next requests of `kind`. */
    injectFaults: (kind, faultNames) =>
      faultNamesByKind.set(kind, [
        ...(faultNamesByKind.get(kind) ?? []),
        ...faultNames,
      ]),

    /** Withholds the replies to reads until `resolve()`. After `close()`, new reads pass. */
    delayReads() {
      readDelay = {
        ...createDeferred(),
        replyCount: 0,
        close: () => (readDelay = null),
      };
      return readDelay;
    },
  };

  async function deliverRequest(request, forward) {
    // Prefetching every article would be about half of a schedule's requests.
    if (request.url === '/articles') {
      return createApiReply(200, { items: [] });
    }
    const kind = getRequestKind(request);
    const forwardAndRecord = async () => {
      const reply = await forward();
      network.exchanges.push({ kind, request, reply });
      return reply;
    };
    const faultName = faultNamesByKind.get(kind)?.shift();
    if (faultName) {
      countEvent(`network fault: ${faultName}`);
      return FAULTS[faultName](forwardAndRecord);
    }
    const reply = await forwardAndRecord();
    if (kind === 'read' && readDelay) {
      readDelay.replyCount += 1;
      await readDelay.promise;
    }
    return reply;
  }

  proxy.handleRequest = async (request, forward) => {
    // The invariants parse reply bodies.
    request.headers['accept-encoding'] = 'identity';
    network.pendingCount += 1;
    const reply =
      device.isConnected && (await deliverRequest(request, forward));
    network.pendingCount -= 1;
    network.finishedCount += 1;
    return reply;
  };
  return network;
}
