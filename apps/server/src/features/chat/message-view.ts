import type { Message } from '@turnout/domain/chat/message.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { selectIsoString } from '../../db/json.ts';
import type { DB } from '../../db/tables.ts';
import { selectUserSummary } from '../users/view.ts';

/** The start of every read of messages. The caller checks access to the thread, and blocks. */
export function selectMessages({
  db,
}: Pick<SystemContext, 'db'>): SelectQueryBuilder<DB, 'messages', Message> {
  return db
    .selectFrom('messages')
    .select(['id', 'threadId', 'seq', 'changedSeq', 'kind', 'senderId'])
    .select(['text', 'photoUrl', 'isDeleted', selectIsoString('sentAt').as('sentAt')])
    .select((eb) => selectUserSummary(eb.ref('messages.senderId')).as('sender'));
}

/** For the response to the sender's own write, which has already checked access. */
export function loadMessage(ctx: SystemContext, messageId: string): Promise<Message> {
  return selectMessages(ctx).where('id', '=', messageId).executeTakeFirstOrThrow();
}
