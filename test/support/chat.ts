import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { appendMessages } from '@turnout/server/features/chat/append.ts';
import { createThread } from '@turnout/server/features/chat/threads.ts';
import { signalUserAccessChanged } from '@turnout/server/realtime/signals.ts';
import { createPublishedEvent, joinInOrder } from './events.ts';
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

/** Stores a long history in one statement. */
export function seedMessages(server, sender, threadId, texts) {
  const messages = texts.map((text) => ({ id: randomUUID(), senderId: sender.id, text }));
  return runOnServer(server, (ctx) => appendMessages(ctx, threadId, 'user', messages));
}

export function insertBlock(server, blocker, blocked) {
  return runOnServer(server, async (ctx) => {
    const values = { blockerId: blocker.id, blockedId: blocked.id, createdAt: ctx.now };
    await ctx.db.insertInto('blocks').values(values).execute();
    signalUserAccessChanged(ctx, [blocker.id, blocked.id]);
  });
}

export function insertConnection(server, from, to, status = 'accepted') {
  const values = { fromId: from.id, toId: to.id, status, createdAt: server.clock.getNow() };
  return server.db.insertInto('connections').values(values).execute();
}

/** Returns the id of the community's thread. */
export function insertCommunity(server, name, members) {
  return runOnServer(server, async (ctx) => {
    const id = randomUUID();
    const threadId = await createThread(ctx, 'community');
    const details = {
      description: '',
      activities: ['run'],
      lat: 53.8,
      lon: -1.55,
      areaLabel: 'Leeds',
    };
    await ctx.db
      .insertInto('communities')
      .values({ ...details, id, threadId, name, createdAt: ctx.now })
      .execute();
    await ctx.db
      .insertInto('memberships')
      .values(
        members.map((user) => ({
          communityId: id,
          userId: user.id,
          role: 'member',
          joinedAt: ctx.now,
        })),
      )
      .execute();
    return threadId;
  });
}

function runOnServer(server, work) {
  return runInTransaction(createSystemContext(server.services), work);
}

export function createNumberedTexts(count) {
  return Array.from({ length: count }, (_value, index) => `Message ${index + 1}`);
}

/** Every message that `reader` can see, oldest first. */
export async function listAllMessages(reader, threadId) {
  const messages = [];
  let cursor;
  do {
    const page = await reader.api.listMessages({ params: { id: threadId }, query: { cursor } });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export async function listAllTexts(reader, threadId) {
  return (await listAllMessages(reader, threadId)).map((message) => message.text);
}
