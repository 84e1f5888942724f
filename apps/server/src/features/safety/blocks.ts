import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import { createPersonNotFoundError } from '../../access/people.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { signalUserAccessChanged, signalUsers } from '../../realtime/signals.ts';
import { lockUpcomingHostedEvents } from '../events/locks.ts';
import { releaseSpot } from '../events/waitlist.ts';
import { disconnectUsers, lockUserPair } from '../people/connections.ts';

const MAX_BLOCK_COUNT = 1000;

export function listBlockedUsers(ctx: ReadContext): Promise<BlockedUser[]> {
  return ctx.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName'])
    .where('blockerId', '=', ctx.userId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

/** The rules in `access/` hide the two users from each other. This ends what they already share. */
export async function blockUser(ctx: WriteContext, userId: string): Promise<void> {
  await lockUserPair(ctx, userId);
  await assertCanBlock(ctx, userId);
  await ctx.db
    .insertInto('blocks')
    .values({ blockerId: ctx.userId, blockedId: userId, createdAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await disconnectUsers(ctx, userId);
  await releaseSpotsInHostedEvents(ctx, userId);
  signalUsers(ctx, 'people', [ctx.userId]);
}

/** Restores neither the connection nor the spots. */
export async function unblockUser(ctx: WriteContext, userId: string): Promise<void> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', ctx.userId)
    .where('blockedId', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  signalUserAccessChanged(ctx, [ctx.userId, userId]);
  signalUsers(ctx, 'people', [ctx.userId]);
}

async function assertCanBlock(ctx: WriteContext, userId: string): Promise<void> {
  if (userId === ctx.userId) throw createFieldError('userId', "You can't block yourself");
  await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createPersonNotFoundError);
  const otherBlockedUsers = (await listBlockedUsers(ctx)).filter((user) => user.id !== userId);
  if (otherBlockedUsers.length >= MAX_BLOCK_COUNT) {
    throw new ApiError(
      'conflict',
      `You can block at most ${MAX_BLOCK_COUNT} people. Unblock someone in Settings first.`,
    );
  }
}

/**
 * Locks every upcoming event of the host, so a simultaneous join is either released here or sees
 * the block. The status is `left`, so lifting the block lets the user join again.
 */
async function releaseSpotsInHostedEvents(ctx: WriteContext, userId: string): Promise<void> {
  const events = await lockUpcomingHostedEvents(ctx);
  const registrations = await ctx.db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId)
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
  const joinedIds = new Set(registrations.map((registration) => registration.eventId));
  for (const event of events) {
    if (joinedIds.has(event.id)) await releaseSpot(ctx, event, userId, 'left');
  }
}
