import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { appendMessages } from '@turnout/server/features/chat/append.ts';
import { createPublishedEvent, joinInOrder } from './events.ts';
import { listAllItems } from './paging.ts';
import { connectUsers } from './people.ts';
import { createUser } from './users.ts';

/** An event hosted by Hana, to which Ada and Ben are going. */
export async function createEventChat(server, eventFields = {}) {
  const [host, ada, ben] = await Promise.all(
    ['Hana', 'Ada', 'Ben'].map((displayName) => createUser(server, { displayName })),
  );
  const event = await createPublishedEvent(host, eventFields);
  await joinInOrder(event, [ada, ben]);
  return { host, ada, ben, event, threadId: event.threadId };
}

/** Ada and Ben are connected, and have an empty direct thread. */
export async function createDirectChat(server) {
  const [ada, ben] = await Promise.all(
    ['Ada', 'Ben'].map((displayName) => createUser(server, { displayName })),
  );
  await connectUsers(ada, ben);
  const thread = await ada.api.openDirectThread({ params: { userId: ben.id } });
  return { ada, ben, threadId: thread.id };
}

export function sendMessage(sender, threadId, text, messageId = randomUUID()) {
  return sender.api.sendMessage({ params: { id: threadId, messageId }, body: { text } });
}

export function deleteMessage(sender, { threadId, id }) {
  return sender.api.deleteMessage({ params: { id: threadId, messageId: id } });
}

export function markThreadRead(reader, threadId, throughSeq) {
  return reader.api.markThreadRead({ params: { id: threadId }, body: { throughSeq } });
}

/** Stores a long history in one statement. */
export function seedMessages(server, sender, threadId, texts) {
  const messages = texts.map((text) => ({ id: randomUUID(), senderId: sender.id, text }));
  return runInTransaction(createSystemContext(server.services), (ctx) =>
    appendMessages(ctx, threadId, 'user', messages),
  );
}

export function createNumberedTexts(count) {
  return Array.from({ length: count }, (_value, index) => `Message ${index + 1}`);
}

/** Every message that `reader` can see, oldest first. */
export async function listAllMessages(reader, threadId) {
  const messages = await listAllItems(reader.api.listMessages, { params: { id: threadId } });
  return messages.reverse();
}

export async function listAllTexts(reader, threadId) {
  return (await listAllMessages(reader, threadId)).map((message) => message.text);
}

export async function getUnreadCount(user, threadId) {
  return (await user.api.getThread({ params: { id: threadId } })).unreadCount;
}
