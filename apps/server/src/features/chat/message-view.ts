import type { Message } from '@turnout/domain/chat/message.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { selectUserSummary } from '../users/view.ts';

/** `sentAt` is text where the row is nested in JSON. */
export type MessageRow = Omit<Message, 'sentAt'> & { sentAt: Date | string };

/** The start of every read of messages. The caller checks access to the thread, and blocks. */
export function selectMessages({
  db,
}: Pick<SystemContext, 'db'>): SelectQueryBuilder<DB, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .select(['id', 'threadId', 'seq', 'changedSeq', 'kind', 'senderId'])
    .select(['text', 'photoUrl', 'isDeleted', 'sentAt'])
    .select((eb) => selectUserSummary(eb.ref('messages.senderId')).as('sender'));
}

export function toMessage(row: MessageRow): Message {
  return { ...row, sentAt: new Date(row.sentAt).toISOString() };
}

/** For the response to the sender's own write, which has already checked access. */
export async function loadMessage(ctx: SystemContext, messageId: string): Promise<Message> {
  return toMessage(await selectMessages(ctx).where('id', '=', messageId).executeTakeFirstOrThrow());
}
