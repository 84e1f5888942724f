import type { MessageContent } from '@turnout/domain/chat/message.ts';
import { getDirectChatPath } from '@turnout/domain/links/screen-paths.ts';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { toExcerpt } from '../notifications/excerpt.ts';
import { notifyUsers } from '../notifications/notify.ts';

// Each user of a direct thread has at most one notification: that of the newest unread message.

const MAX_PREVIEW_LENGTH = 140;

/** Needs the thread's row lock. */
export async function notifyOfDirectMessage(
  ctx: SystemWriteContext,
  threadId: string,
  { senderId, text }: MessageContent & { senderId: string },
): Promise<void> {
  const recipient = await ctx.db
    .selectFrom('directParticipants')
    .innerJoin('users', 'users.id', 'directParticipants.peerId')
    .select((eb) => [
      'userId as recipientId',
      'displayName as senderName',
      eb
        .exists(
          eb
            .selectFrom('threadMutes')
            .select('threadMutes.userId')
            .where('threadMutes.threadId', '=', threadId)
            .whereRef('threadMutes.userId', '=', 'directParticipants.userId'),
        )
        .as('isMuted'),
    ])
    .where('threadId', '=', threadId)
    .where('peerId', '=', senderId)
    .executeTakeFirst();
  // The recipient's account can be deleted while the message waits for the lock.
  if (!recipient) return;
  const { recipientId, senderName, isMuted } = recipient;
  await deleteNotifications(ctx, sql`user_id = ${recipientId} and actor_id = ${senderId}`);
  if (isMuted) return;
  await notifyUsers(ctx, [recipientId], {
    kind: 'direct-message',
    title: senderName,
    body: text === '' ? 'Sent you a photo' : toExcerpt(text, MAX_PREVIEW_LENGTH),
    path: getDirectChatPath(senderId),
    actorId: senderId,
  });
}

/** Keeps the notification of a message after `throughSeq`, since a read marker can arrive late. */
export function deleteReadNotification(
  ctx: WriteContext,
  threadId: string,
  throughSeq: number,
): Promise<void> {
  return deleteNotifications(
    ctx,
    sql`(user_id, actor_id) = (
      select user_id, peer_id from direct_participants
      where thread_id = ${threadId} and user_id = ${ctx.userId} and not exists (
        select from messages
        where thread_id = ${threadId} and seq > ${throughSeq} and sender_id = peer_id
      )
    )`,
  );
}

/** Deletes the notification that holds a copy of the message's text, if there is one. */
export function deleteMessageNotification(
  ctx: SystemWriteContext,
  messageId: string,
): Promise<void> {
  return deleteNotifications(
    ctx,
    sql`(user_id, actor_id) = (
      select user_id, peer_id from messages join direct_participants using (thread_id)
      where messages.id = ${messageId} and peer_id = messages.sender_id and not exists (
        select from messages as later
        where later.thread_id = messages.thread_id
          and later.seq > messages.seq
          and later.sender_id = peer_id
      )
    )`,
  );
}

async function deleteNotifications(
  ctx: SystemWriteContext,
  condition: Expression<SqlBool>,
): Promise<void> {
  const deletedRow = await ctx.db
    .deleteFrom('notifications')
    .where('kind', '=', sql.lit('direct-message'))
    .where(condition)
    .returning('userId')
    .executeTakeFirst();
  if (deletedRow) signalUsers(ctx, 'notifications', [deletedRow.userId]);
}
