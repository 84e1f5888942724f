import { randomUUID } from 'node:crypto';
import { chatCommands, sendMessageCommand } from '@turnout/client/features/chat/commands.ts';
import { saveUnsentPhoto } from '@turnout/client/features/photos/upload.ts';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createEventChat, listAllMessages, listAllTexts } from '../../support/chat.ts';
import { createDevice } from '../../support/device.ts';
import { createImage, listPhotoFiles } from '../../support/photos.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);
const PICKED_URI = `data:image/jpeg;base64,${(await createImage().jpeg().toBuffer()).toString('base64')}`;

/** Ada's device. Each upload runs through `interceptUpload(sendRequest, device)`. */
async function openChat(interceptUpload = (sendRequest) => sendRequest()) {
  const { ada, ben, threadId } = await createEventChat(server);
  const device = createDevice(server, chatCommands);
  const { fetch } = device.platform.network;
  device.platform.network.fetch = (url, init) =>
    url.includes('/photos/') ? interceptUpload(() => fetch(url, init), device) : fetch(url, init);
  await device.signIn(ada);
  onTestFinished(() => device.auth.close());

  const enqueueMessage = (content) =>
    device.session.outbox.enqueue(sendMessageCommand, {
      threadId,
      messageId: randomUUID(),
      ...content,
    });
  async function enqueuePhoto(text) {
    const photoUrl = await saveUnsentPhoto(device.session, PICKED_URI);
    await enqueueMessage({ text, photoUrl });
    return photoUrl;
  }
  return { device, ben, threadId, enqueueMessage, enqueuePhoto };
}

/** Holds every upload back until `release` is called. */
function createUploadGate() {
  const [started, released] = [Promise.withResolvers(), Promise.withResolvers()];
  function interceptUpload(sendRequest) {
    started.resolve();
    return released.promise.then(sendRequest);
  }
  return { interceptUpload, started: started.promise, release: released.resolve };
}

test('a photo queued offline is sent after a restart, and then leaves the device', async () => {
  const { device, ben, threadId, enqueuePhoto } = await openChat();
  device.setOffline(true);
  const photoUrl = await enqueuePhoto('view');
  await device.restart();

  device.setOffline(false);

  await expect.poll(() => listAllMessages(ben, threadId)).toMatchObject([{ photoUrl }]);
  await expect.poll(() => device.platform.photos.urisByPhotoId.size).toBe(0);
});

test('a message is sent although its upload was swept while the device was offline', async () => {
  let uploadCount = 0;
  const { device, ben, threadId, enqueuePhoto } = await openChat(
    async (sendRequest, { faults }) => {
      const response = await sendRequest();
      uploadCount += 1;
      faults.isOffline = uploadCount === 1;
      return response;
    },
  );
  const photoUrl = await enqueuePhoto('view');
  await expect.poll(() => uploadCount).toBe(1);
  await server.advanceClock({ hours: 25 });
  expect(await listPhotoFiles(server, photoUrl)).toEqual([]);

  device.setOffline(false);

  await expect.poll(() => listAllMessages(ben, threadId)).toMatchObject([{ photoUrl }]);
  expect(await listPhotoFiles(server, photoUrl)).toHaveLength(3);
});

test('an upload whose response was lost is not repeated', async () => {
  let uploadCount = 0;
  const { ben, threadId, enqueuePhoto } = await openChat(async (sendRequest) => {
    uploadCount += 1;
    await sendRequest();
    throw new TypeError('Network request failed');
  });

  await enqueuePhoto('view');

  await expect.poll(() => listAllTexts(ben, threadId)).toEqual(['view']);
  expect(uploadCount).toBe(1);
});

test('a slow upload does not hold up a later message', async () => {
  const gate = createUploadGate();
  const { ben, threadId, enqueueMessage, enqueuePhoto } = await openChat(gate.interceptUpload);
  await enqueuePhoto('view');

  await enqueueMessage({ text: 'here' });

  await expect.poll(() => listAllTexts(ben, threadId)).toEqual(['here']);
  gate.release();
  await expect.poll(() => listAllTexts(ben, threadId)).toEqual(['here', 'view']);
});

test('a message that is discarded during its upload is not sent', async () => {
  const gate = createUploadGate();
  const { device, ben, threadId, enqueuePhoto } = await openChat(gate.interceptUpload);
  await enqueuePhoto('discarded');
  await gate.started;

  await device.session.outbox.discardEntry(device.entries[0]);
  await enqueuePhoto('kept');
  gate.release();

  await expect.poll(() => listAllTexts(ben, threadId)).toEqual(['kept']);
});
