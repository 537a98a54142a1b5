function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

/** Returns a PushGateway as `gateway`, and the functions that script its messages and taps. */
export function createScriptedPush() {
  const messageHandlers = new Set();
  const openHandlers = new Set();
  let bufferedTap = null;

  const push = {
    token: null,

    emitMessage(message) {
      if (push.token) {
        messageHandlers.forEach(handler => handler(message));
      }
    },

    /** A tap before the app subscribes is delivered once, as on a cold start. */
    tapNotification({ dispatchId }) {
      bufferedTap = openHandlers.size === 0 ? { dispatchId } : null;
      openHandlers.forEach(handler => handler({ dispatchId }));
    },

    gateway: {
      async register(token) {
        push.token = token;
      },
      async unregister() {
        push.token = null;
      },
      onMessage: handler => addHandler(messageHandlers, handler),
      onOpen(handler) {
        const unsubscribe = addHandler(openHandlers, handler);
        if (bufferedTap) {
          push.tapNotification(bufferedTap);
        }
        return unsubscribe;
      },
    },
  };
  return push;
}
