import { randomUUID } from 'node:crypto';
import { sendMessageCommand } from '@turnout/client/features/chat/commands.ts';
import { getThreadSync } from '@turnout/client/features/chat/sync/thread-sync.ts';
import { setRegistrationCommand } from '@turnout/client/features/events/commands.ts';
import { saveUnsentPhoto } from '@turnout/client/features/photos/upload.ts';
import { createPostCommand } from '@turnout/client/features/posts/commands.ts';
import { expect } from 'vitest';
import { createDevice } from '../support/device.ts';
import { createImage } from '../support/photos.ts';

const COMMANDS = [sendMessageCommand, setRegistrationCommand, createPostCommand];
const JPEG = await createImage().jpeg().toBuffer();
const PICKED_URI = `data:image/jpeg;base64,${JPEG.toString('base64')}`;
const PHOTO_FRACTION = 0.15;

/** A user whose device runs the real client code, with the chat `threadId` open. */
export async function createMember({ cluster, network, user, threadId, eventIds, random }) {
  const device = createDevice(cluster, COMMANDS, { network });
  const getSync = () => getThreadSync(device.session, threadId);
  const enqueueCommand = (command, payload) => device.session.outbox.enqueue(command, payload);
  const chooseItem = (items) => items[Math.floor(random() * items.length)];
  /** What the user has done, in order. */
  const intent = { messages: [], posts: [], joinedEventIds: new Set() };
  let shouldRestart = false;
  await device.signIn(user);
  getSync().open();

  async function createContent() {
    const hasPhoto = random() < PHOTO_FRACTION;
    const photoUrl = hasPhoto ? await saveUnsentPhoto(device.session, PICKED_URI) : null;
    return { text: randomUUID(), photoUrl };
  }

  async function sendMessage() {
    const content = await createContent();
    intent.messages.push(content);
    await enqueueCommand(sendMessageCommand, { ...content, threadId, messageId: randomUUID() });
  }

  async function publishPost() {
    const content = await createContent();
    intent.posts.push(content);
    await enqueueCommand(createPostCommand, {
      ...content,
      audience: 'public',
      preview: { id: randomUUID() },
    });
  }

  async function toggleRegistration() {
    const eventId = chooseItem(eventIds);
    const isJoined = !intent.joinedEventIds.has(eventId);
    if (isJoined) intent.joinedEventIds.add(eventId);
    else intent.joinedEventIds.delete(eventId);
    await enqueueCommand(setRegistrationCommand, { eventId, isJoined });
  }

  const weightedActions = [
    sendMessage,
    sendMessage,
    toggleRegistration,
    toggleRegistration,
    publishPost,
  ];
  const countUnsentChanges = () =>
    device.entries.filter(({ payload, refusal }) => !payload.photoUrl && refusal === null).length;

  return {
    user,
    threadId,
    intent,
    device,
    getSync,
    scheduleRestart: () => {
      shouldRestart = true;
    },
    /** Stays at most two changes ahead of the server, so that the changes span the faults. */
    async makeChange() {
      await expect.poll(countUnsentChanges).toBeLessThan(2);
      await chooseItem(weightedActions)();
      if (!shouldRestart) return;
      shouldRestart = false;
      await device.restart();
      getSync().open();
    },
    /** The app stops a failing upload after four attempts, and offers Retry. */
    async retryFailedUploads() {
      const entries = device.entries.filter(
        ({ payload, refusal }) => payload.photoUrl && refusal?.startsWith('Something went wrong'),
      );
      await Promise.all(entries.map(device.session.outbox.retryEntry));
    },
  };
}
