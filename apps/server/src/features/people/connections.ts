import { createFieldError } from '@turnout/domain/api/errors.ts';
import { getDirectChatPath, getPersonPath } from '@turnout/domain/links/screen-paths.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { signalUserAccessChanged, signalUsers } from '../../realtime/signals.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { findPerson, loadPerson, selectOpenRequests } from './view.ts';

const REQUEST_LIMIT: RateLimit = {
  name: 'connection-requests',
  label: 'connection requests',
  maxCount: 100,
  window: { days: 1 },
};

/** Withdrawing a request and sending it again would otherwise notify one person without end. */
const REPEATED_REQUEST_LIMIT: RateLimit = {
  name: 'repeated-connection-requests',
  label: 'requests to one person',
  maxCount: 3,
  window: { days: 7 },
};

const NOTIFICATION_TEXTS = {
  'connection-requested': { action: 'wants to connect', body: 'See their profile to answer.' },
  'connection-accepted': {
    action: 'accepted your request',
    body: 'You can now message each other.',
  },
};

/** Serialises the changes to two users' connection and blocks, whichever of them makes one. */
export function lockUserPair(ctx: WriteContext, peerId: string): Promise<void> {
  return acquireAdvisoryLock(ctx, `user-pair:${[ctx.userId, peerId].sort().join(':')}`);
}

/** Asking someone who has already asked is the same as accepting, so crossed requests connect. */
export async function addConnection(ctx: WriteContext, peerId: string): Promise<void> {
  if (peerId === ctx.userId) throw createFieldError('userId', "You can't connect with yourself");
  await lockUserPair(ctx, peerId);
  const { connectionStatus } = await loadPerson(ctx, peerId);
  if (connectionStatus === 'connected' || connectionStatus === 'requested') return;
  if (await hasOpenRequestFrom(ctx, peerId)) await acceptRequest(ctx, peerId);
  else await sendRequest(ctx, peerId);
}

export async function removeConnection(ctx: WriteContext, peerId: string): Promise<void> {
  await lockUserPair(ctx, peerId);
  const status = (await findPerson(ctx, peerId))?.connectionStatus;
  if (status === 'received') await declineRequest(ctx, peerId);
  if (status === 'requested' || status === 'connected') await disconnectUsers(ctx, peerId);
}

/** Ends the connection or open request between the user and `peerId`. Needs `lockUserPair`. */
export async function disconnectUsers(ctx: WriteContext, peerId: string): Promise<void> {
  const isOfPair = isBetweenUsers(ctx.userId, peerId);
  await ctx.db
    .deleteFrom('connections')
    .where(isOfPair)
    .where('status', '<>', 'declined')
    .execute();
  // A declined row stays, so that neither withdrawing nor blocking lets its sender ask again.
  await ctx.db.updateTable('connections').set({ isWithdrawn: true }).where(isOfPair).execute();
  await deleteNotificationsAbout(ctx, ctx.userId, peerId);
  await deleteNotificationsAbout(ctx, peerId, ctx.userId);
  signalUserAccessChanged(ctx, [ctx.userId, peerId]);
  signalUsers(ctx, 'people', [peerId]);
}

/** Includes a request that the user declined, which is still open as far as its sender knows. */
async function hasOpenRequestFrom(ctx: WriteContext, peerId: string): Promise<boolean> {
  const request = await ctx.db
    .selectFrom(selectOpenRequests(peerId).as('requests'))
    .select('userId')
    .where('userId', '=', ctx.userId)
    .where('status', '=', 'requested')
    .executeTakeFirst();
  return request !== undefined;
}

/** After a decline the sender sees what any sender sees, and the recipient sees nothing. */
async function sendRequest(ctx: WriteContext, peerId: string): Promise<void> {
  await consumeRateLimit(ctx, REQUEST_LIMIT, ctx.userId);
  await consumeRateLimit(ctx, REPEATED_REQUEST_LIMIT, `${ctx.userId}:${peerId}`);
  const { status } = await ctx.db
    .insertInto('connections')
    .values({ fromId: ctx.userId, toId: peerId, status: 'pending', createdAt: ctx.now })
    .onConflict((conflict) =>
      conflict.columns(['fromId', 'toId']).doUpdateSet({ isWithdrawn: false, createdAt: ctx.now }),
    )
    .returning('status')
    .executeTakeFirstOrThrow();
  if (status === 'pending') await notifyPeer(ctx, peerId, 'connection-requested');
}

async function acceptRequest(ctx: WriteContext, peerId: string): Promise<void> {
  // This also forgets an earlier decline in the other direction.
  await ctx.db.deleteFrom('connections').where(isBetweenUsers(ctx.userId, peerId)).execute();
  await ctx.db
    .insertInto('connections')
    .values({ fromId: peerId, toId: ctx.userId, status: 'accepted', createdAt: ctx.now })
    .execute();
  await deleteNotificationsAbout(ctx, ctx.userId, peerId);
  await notifyPeer(ctx, peerId, 'connection-accepted');
  signalUserAccessChanged(ctx, [ctx.userId, peerId]);
}

/** Sends the peer no signal, whose timing would give the decline away. */
async function declineRequest(ctx: WriteContext, peerId: string): Promise<void> {
  await ctx.db
    .updateTable('connections')
    .set({ status: 'declined' })
    .where('fromId', '=', peerId)
    .where('toId', '=', ctx.userId)
    .execute();
  await deleteNotificationsAbout(ctx, ctx.userId, peerId);
}

function isBetweenUsers(firstId: string, secondId: string): RawBuilder<SqlBool> {
  return sql`(from_id, to_id) in ((${firstId}, ${secondId}), (${secondId}, ${firstId}))`;
}

async function notifyPeer(
  ctx: WriteContext,
  peerId: string,
  kind: keyof typeof NOTIFICATION_TEXTS,
): Promise<void> {
  const { displayName } = await loadPerson(ctx, ctx.userId);
  const { action, body } = NOTIFICATION_TEXTS[kind];
  const path = getPersonPath(ctx.userId);
  await notifyUsers(ctx, [peerId], {
    kind,
    title: `${displayName} ${action}`,
    body,
    path,
    actorId: ctx.userId,
  });
  signalUsers(ctx, 'people', [peerId]);
}

async function deleteNotificationsAbout(
  ctx: WriteContext,
  recipientId: string,
  subjectId: string,
): Promise<void> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('notifications')
    .where('userId', '=', recipientId)
    .where('path', 'in', [getPersonPath(subjectId), getDirectChatPath(subjectId)])
    .executeTakeFirst();
  if (numDeletedRows > 0n) signalUsers(ctx, 'notifications', [recipientId]);
}
