import { createScriptedPush } from '../standIns/push';

const REVOKED_CLOSE_CODE = 4401;
const RECONNECT_DELAY_MS = 2000;

/** Returns the scripted push stand-in, fed by the server's real socket. */
export function createSocketPush(displayNotification) {
  const push = createScriptedPush();
  let socket;

  function connectSocket(token) {
    if (push.token !== token) {
      return;
    }
    socket = new WebSocket('/api/push/socket');
    socket.onopen = event => event.target.send(JSON.stringify({ token }));
    socket.onmessage = event => {
      const message = JSON.parse(event.data);
      push.emitMessage(message);
      displayNotification(message);
    };
    socket.onclose = event => {
      if (event.code !== REVOKED_CLOSE_CODE) {
        setTimeout(() => connectSocket(token), RECONNECT_DELAY_MS);
      }
    };
  }

  return {
    tapNotification: push.tapNotification,
    gateway: {
      ...push.gateway,
      async register(token) {
        await push.gateway.register(token);
        socket?.close();
        connectSocket(token);
      },
      async unregister() {
        await push.gateway.unregister();
        socket?.close();
      },
    },
  };
}
