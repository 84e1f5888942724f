import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  createEventChat,
  createNumberedTexts,
  listAllTexts,
  sendMessage,
} from '../../support/chat.ts';
import { openRawSocket, openSocket, openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { addSession, createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('a msg frame is stored and broadcast to every member, the sender included', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const adaSocket = await openThreadSocket(server.url, threadId, ada);
  const benSocket = await openThreadSocket(server.url, threadId, ben);

  adaSocket.sendFrame({ type: 'msg', text: 'here' });

  const expectedFrames = [{ message: { threadId, senderId: ada.id, text: 'here', seq: 1 } }];
  await expect.poll(() => benSocket.listFrames('msg')).toMatchObject(expectedFrames);
  await expect.poll(() => adaSocket.listFrames('msg')).toMatchObject(expectedFrames);
  expect(await listAllTexts(ben, threadId)).toEqual(['here']);
});

test('frames that follow auth without waiting are handled in order', async () => {
  const { ada, threadId } = await createEventChat(server);
  const socket = await openRawSocket(server.url, `/ws/threads/${threadId}`);
  const texts = createNumberedTexts(40);

  socket.sendFrame({ type: 'auth', token: ada.token });
  for (const text of texts) socket.sendFrame({ type: 'msg', text });

  await expect.poll(() => listAllTexts(ada, threadId)).toEqual(texts);
});

test('a repeated frame is acknowledged again, and not broadcast again', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const adaSocket = await openThreadSocket(server.url, threadId, ada);
  const benSocket = await openThreadSocket(server.url, threadId, ben);
  const frame = { type: 'msg', id: randomUUID(), text: 'first' };

  adaSocket.sendFrame(frame);
  adaSocket.sendFrame(frame);
  adaSocket.sendFrame({ type: 'msg', text: 'second' });

  await expect.poll(adaSocket.listTexts).toEqual(['first', 'first', 'second']);
  await expect.poll(benSocket.listTexts).toEqual(['first', 'second']);
});

test('a refused frame gets an error frame with its id and the reason', async () => {
  const { ada, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(server.url, threadId, ada);
  const id = randomUUID();

  socket.sendFrame({ type: 'msg', id, text: 'x'.repeat(2001) });

  await expect
    .poll(() => socket.listFrames('error'))
    .toEqual([
      {
        type: 'error',
        id,
        code: 'invalid-input',
        message: 'A message can have at most 2000 characters',
      },
    ]);
});

test.each(['{', 'null', '[]', '{"type":"other"}', '{"type":"msg","text":"\\u0000"}'])(
  'the malformed frame %s is refused and leaves the socket usable',
  async (text) => {
    const { ada, threadId } = await createEventChat(server);
    const socket = await openThreadSocket(server.url, threadId, ada);

    socket.webSocket.send(text);
    socket.sendFrame({ type: 'ping' });

    await expect.poll(() => socket.listFrames('ping')).toHaveLength(1);
    expect(socket.listFrames('error')).toMatchObject([{ code: 'invalid-input' }]);
  },
);

test('a frame over 16 kB closes the socket', async () => {
  const socket = await openSocket(server.url, '/ws/me', await createUser(server));

  socket.webSocket.send('x'.repeat(16 * 1024 + 1));

  await expect.poll(socket.getCloseCode).toBe(1009);
});

test.each([{ type: 'auth', token: 'invalid' }, { type: 'ping' }])(
  'the first frame %j closes the socket with 4401',
  async (frame) => {
    const socket = await openRawSocket(server.url, '/ws/me');

    socket.sendFrame(frame);

    await expect.poll(socket.getCloseCode).toBe(4401);
  },
);

test("a stranger's socket is closed with 4403, like one to a missing thread", async () => {
  const { threadId } = await createEventChat(server);
  const { token } = await createUser(server);

  for (const id of [threadId, randomUUID(), 'not-an-id']) {
    const socket = await openRawSocket(server.url, `/ws/threads/${id}`);
    socket.sendFrame({ type: 'auth', token });

    await expect.poll(socket.getCloseCode).toBe(4403);
    expect(socket.listFrames('ready')).toEqual([]);
  }
});

test("signing out leaves the sockets of the user's other session open", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const endingSocket = await openThreadSocket(server.url, threadId, ada);
  const otherSocket = await openThreadSocket(server.url, threadId, await addSession(server, ada));

  await ada.api.signOut();
  await expect.poll(endingSocket.getCloseCode).toBe(4401);
  await sendMessage(ben, threadId, 'still there?');

  await expect.poll(otherSocket.listTexts).toEqual(['still there?']);
});

test('cancelling an event broadcasts a system message', async () => {
  const { host, ada, event, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(server.url, threadId, ada);

  await host.api.cancelEvent({ params: { id: event.id }, body: {} });

  await expect
    .poll(() => socket.listFrames('msg'))
    .toMatchObject([{ message: { kind: 'system', text: 'This event was cancelled.' } }]);
});
