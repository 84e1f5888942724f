import { ApiError } from '@turnout/domain/api/errors.ts';
import { areConnected, canAskHost, canReadThread } from '../../access/threads.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { createThread } from './threads.ts';

const HOST_INQUIRY_LIMIT: RateLimit = {
  name: 'host-inquiries',
  label: 'new chats with hosts',
  maxCount: 50,
  window: { days: 1 },
};

/** Returns the id of the user's one thread with `peerId`, which it creates if they may start it. */
export async function openDirectThread(ctx: WriteContext, peerId: string): Promise<string> {
  await acquireAdvisoryLock(ctx, `direct-thread:${[ctx.userId, peerId].sort().join(':')}`);
  const thread = await findDirectThread(ctx, peerId);
  if (thread?.canRead && thread.lastSeq > 0) return thread.id;

  const isHostInquiry = (await loadRightToStart(ctx, peerId)) === 'host-inquiry';
  if (!thread) return createDirectThread(ctx, peerId, isHostInquiry);
  if (!thread.canRead) {
    await ctx.db
      .updateTable('directParticipants')
      .set({ isHostInquiry })
      .where('threadId', '=', thread.id)
      .execute();
  }
  return thread.id;
}

function findDirectThread(
  ctx: WriteContext,
  peerId: string,
): Promise<{ id: string; lastSeq: number; canRead: boolean } | undefined> {
  return ctx.db
    .selectFrom('directParticipants')
    .innerJoin('threads', 'threads.id', 'directParticipants.threadId')
    .select((eb) => [
      'threads.id',
      'threads.lastSeq',
      canReadThread(ctx.userId, eb.ref('threads.id')).as('canRead'),
    ])
    .where('userId', '=', ctx.userId)
    .where('peerId', '=', peerId)
    .executeTakeFirst();
}

/** A missing user, a block and a stranger get the same refusal. */
async function loadRightToStart(
  ctx: WriteContext,
  peerId: string,
): Promise<'connection' | 'host-inquiry'> {
  const peer = await ctx.db
    .selectFrom('users')
    .select([
      areConnected(ctx.userId, peerId).as('isConnected'),
      canAskHost(ctx.userId, peerId, ctx.now).as('isHost'),
    ])
    .where('id', '=', peerId)
    .where('id', '<>', ctx.userId)
    .where(isNotBlocked(ctx.userId, 'users.id'))
    .executeTakeFirst();
  if (peer?.isConnected) return 'connection';
  if (peer?.isHost) return 'host-inquiry';
  throw new ApiError(
    'forbidden',
    'You can chat with your connections and with hosts of upcoming events',
  );
}

async function createDirectThread(
  ctx: WriteContext,
  peerId: string,
  isHostInquiry: boolean,
): Promise<string> {
  if (isHostInquiry) await consumeRateLimit(ctx, HOST_INQUIRY_LIMIT, ctx.userId);
  const threadId = await createThread(ctx, 'direct');
  const sharedValues = { threadId, isHostInquiry, createdAt: ctx.now };
  await ctx.db
    .insertInto('directParticipants')
    .values([
      { ...sharedValues, userId: ctx.userId, peerId },
      { ...sharedValues, userId: peerId, peerId: ctx.userId },
    ])
    .execute();
  return threadId;
}
