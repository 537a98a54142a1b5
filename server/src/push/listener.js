import pg from 'pg';

const LISTEN_STATEMENT = 'LISTEN push';

/**
 * Listens for push notifications on a dedicated connection, and reconnects when it fails.
 * Notifications sent in between are lost, so `onListening` runs before each connection's first one.
 * Returns a function that stops the listener.
 */
export async function startListener(
  { config, logger },
  { onNotification, onListening },
  { probeIntervalMs, probeTimeoutMs, reconnectDelayMs },
) {
  let activeClient;
  let timer;

  function closeClient() {
    const client = activeClient;
    activeClient = undefined;
    clearTimeout(timer);
    return client?.end();
  }

  function handleFailure(client, error) {
    // pg can report one failure several times, and also after the listener has stopped.
    if (client === activeClient) {
      logger.warn({ reason: error.message }, 'Push listener disconnected');
      closeClient();
      timer = setTimeout(connectClient, reconnectDelayMs);
    }
  }

  /** An idle connection that a failover or a firewall has dropped reports no error by itself. */
  function scheduleProbe(client) {
    if (client !== activeClient) {
      return;
    }
    timer = setTimeout(() => {
      client.query(LISTEN_STATEMENT).then(
        () => scheduleProbe(client),
        error => handleFailure(client, error),
      );
    }, probeIntervalMs);
  }

  async function connectClient() {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: 'inrush-push-listener',
      connectionTimeoutMillis: probeTimeoutMs,
      query_timeout: probeTimeoutMs,
    });
    activeClient = client;
    client.on('error', error => handleFailure(client, error));
    try {
      await client.connect();
      await client.query(LISTEN_STATEMENT);
    } catch (error) {
      handleFailure(client, error);
      return;
    }
    onListening();
    client.on('notification', ({ payload }) => onNotification(payload));
    scheduleProbe(client);
  }

  await connectClient();
  return closeClient;
}
