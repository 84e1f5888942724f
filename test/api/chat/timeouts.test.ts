import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { createEventChat } from '../../support/chat.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

// The server runs in this process, so its heartbeat and sweep use these timers.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await startTestServer();
afterAll(server.close);

const INTERVAL_MS = 30_000;

async function connectSocket(path, options) {
  const socket = new WebSocket(server.url + path, options);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return socket;
}

async function exchangeFrame(socket, frame) {
  socket.send(JSON.stringify(frame));
  const [reply] = await once(socket, 'message');
  return JSON.parse(reply);
}

async function waitForCloseCode(socket) {
  const [code] = await once(socket, 'close');
  return code;
}

test('a socket that sends no auth frame is closed with 4401', async () => {
  const socket = await connectSocket('/ws/me');

  expect(await waitForCloseCode(socket)).toBe(4401);
});

test('the heartbeat drops a socket that does not answer, and keeps one that does', async () => {
  const { token } = await createUser(server);
  const deadSocket = await connectSocket('/ws/me', { autoPong: false });
  const liveSocket = await connectSocket('/ws/me');
  await exchangeFrame(deadSocket, { type: 'auth', token });
  await exchangeFrame(liveSocket, { type: 'auth', token });

  vi.advanceTimersByTime(INTERVAL_MS);
  await once(liveSocket, 'ping');
  await exchangeFrame(liveSocket, { type: 'ping' });
  vi.advanceTimersByTime(INTERVAL_MS);

  expect(await waitForCloseCode(deadSocket)).toBe(1006);
  expect(await exchangeFrame(liveSocket, { type: 'ping' })).toEqual({ type: 'ping' });
});

test('the sweep closes a socket whose right was lost with no signal', async () => {
  const { ada, threadId } = await createEventChat(server);
  const socket = await connectSocket(`/ws/threads/${threadId}`);
  await exchangeFrame(socket, { type: 'auth', token: ada.token });
  await server.db.deleteFrom('registrations').where('userId', '=', ada.id).execute();

  vi.advanceTimersByTime(INTERVAL_MS);

  expect(await waitForCloseCode(socket)).toBe(4403);
});
