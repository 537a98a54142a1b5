import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startServer } from '../src/server.js';
import { getSuccessBody } from './factories.js';
import { sendRequest } from './requests.js';
import { testServer } from './test-server.js';

export async function createPushToken(user) {
  const response = await sendRequest('POST', '/push/token', {
    token: user.accessToken,
  });
  return getSuccessBody(response).token;
}

/** Returns an open `socket`, the `messages` it has received, and a promise of its `closeCode`. */
export async function openSocket({
  serverUrl = testServer.url,
  ...socketOptions
} = {}) {
  const socket = new WebSocket(`${serverUrl}/push/socket`, socketOptions);
  const messages = [];
  socket.on('message', frame => messages.push(JSON.parse(frame)));
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, messages, closeCode };
}

export async function connectWithToken(token, options) {
  const client = await openSocket(options);
  client.socket.send(JSON.stringify({ token }));
  return client;
}

export async function connectUser(user, options) {
  return connectWithToken(await createPushToken(user), options);
}

export async function waitForMessages({ messages }, messageCount) {
  await expect.poll(() => messages.length).toBeGreaterThanOrEqual(messageCount);
  return messages;
}

/** Connects a user who has one offer, and discards its replay, which confirms the subscription. */
export async function subscribeUser(user, options) {
  const client = await connectUser(user, options);
  await waitForMessages(client, 1);
  client.messages.shift();
  return client;
}

/** Starts a second server on the test file's database until the test ends, and returns its URL. */
export async function startSecondServer({
  pushTimings,
  ...dependencyOverrides
}) {
  const server = await startServer(
    { ...testServer.dependencies, ...dependencyOverrides },
    { pushTimings },
  );
  onTestFinished(server.stop);
  return server.url;
}
