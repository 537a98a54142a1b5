import { WebSocketServer } from 'ws';
import { PushConnection } from './connection.js';
import { startListener } from './listener.js';

const MAX_FRAME_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2_000;
const DEFAULT_TIMINGS = {
  firstFrameTimeoutMs: 5_000,
  // Below the 60 s idle timeout that many proxies have by default.
  heartbeatIntervalMs: 50_000,
  probeIntervalMs: 15_000,
  probeTimeoutMs: 10_000,
  reconnectDelayMs: 1_000,
};

/** Forwards PostgreSQL's push notifications to this process's WebSockets. */
export async function startPushServer(dependencies, timingOverrides) {
  const timings = { ...DEFAULT_TIMINGS, ...timingOverrides };
  const connections = new Set();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });

  function forwardNotification(payload) {
    try {
      const notification = JSON.parse(payload);
      connections.forEach(connection =>
        connection.handleNotification(notification),
      );
    } catch (error) {
      dependencies.logger.error({ error }, 'Invalid push notification');
    }
  }

  const stopListener = await startListener(
    dependencies,
    {
      onNotification: forwardNotification,
      onListening: () =>
        connections.forEach(connection => connection.replayOffers()),
    },
    timings,
  );
  const heartbeatTimer = setInterval(
    () => connections.forEach(connection => connection.checkHeartbeat()),
    timings.heartbeatIntervalMs,
  );

  return {
    webSocketServer,

    acceptSocket(socket) {
      const connection = new PushConnection(dependencies, socket, timings);
      connections.add(connection);
      socket.once('close', () => connections.delete(connection));
    },

    async stop() {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      connections.forEach(connection => connection.close('server_stopping'));
      await stopListener();
    },
  };
}
