import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { hideFromPlanner } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { MessageKind } from '../../db/tables.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';

export interface NewMessage {
  id: string;
  senderId: string | null;
  text: string;
  photoUrl?: string | null;
}

/** An array for each field of `NewMessage`. */
type MessageColumns = { [Field in keyof NewMessage]-?: NewMessage[Field][] };

/** New messages of one thread. */
export interface MessageBatch {
  threadId: string;
  now: Date;
  messages: { single: NewMessage } | { columns: MessageColumns };
}

const getInsertStatement = memoize((kind: MessageKind) =>
  defineStatement(
    (_db, batch: Placeholders<MessageBatch>) =>
      sql`with ${buildIncomingCte(batch)}, ${buildThreadCte(batch)}, ${buildStoredCtes(kind, sql`true`)} select`,
  ),
);

/** Stores `messages` in order, with no check of their senders. */
export async function appendMessages(
  ctx: SystemWriteContext,
  threadId: string,
  kind: MessageKind,
  messages: NewMessage[],
): Promise<void> {
  const insertMessages = getInsertStatement(kind);
  await insertMessages(ctx.db, toMessageBatch(threadId, ctx.now, messages));
  signalMessagesChanged(ctx, [threadId]);
}

export function toMessageBatch(threadId: string, now: Date, messages: NewMessage[]): MessageBatch {
  if (messages[0] && messages.length === 1) {
    const { id, senderId, text, photoUrl = null } = messages[0];
    return { threadId, now, messages: { single: { id, senderId, text, photoUrl } } };
  }
  const columns = {
    id: messages.map((message) => message.id),
    senderId: messages.map((message) => message.senderId),
    text: messages.map((message) => message.text),
    photoUrl: messages.map((message) => message.photoUrl),
  };
  return { threadId, now, messages: { columns } };
}

/**
 * Defines `incoming`, with a row for each message. A single message is a `values` row, for which the
 * planner omits the joins and sorts of the rest of the statement.
 */
export function buildIncomingCte({ messages }: Placeholders<MessageBatch>): RawBuilder<unknown> {
  const isSingle = 'single' in messages;
  const { id, senderId, text, photoUrl } = isSingle ? messages.single : messages.columns;
  const rows = isSingle
    ? sql`(values (${id}::uuid, ${senderId}::uuid, ${text}::text, ${photoUrl}::text, 1))`
    : sql`unnest(
        ${hideFromPlanner<unknown>(id, 'uuid[]')}, ${senderId}::uuid[], ${text}::text[], ${photoUrl}::text[]
      ) with ordinality`;
  const columns = sql`id, sender_id, text, photo_url, position`;
  return sql`incoming as not materialized (select ${columns} from ${rows} as message (${columns}))`;
}

/**
 * Defines `thread`, and reading it locks the thread until commit. A locking read returns the row's
 * newest version, so `last_seq` is current even after waiting for the lock.
 */
export function buildThreadCte({ threadId, now }: Placeholders<MessageBatch>): RawBuilder<unknown> {
  return sql`
    thread as (
      select id as thread_id, last_seq, greatest(last_message_at, ${now}) as sent_at
      from threads where id = ${threadId}
      for no key update
    )
  `;
}

/**
 * Numbers and inserts the `incoming` messages that satisfy `condition`, and advances the counter of
 * `thread`. Defines `stored`, which omits a message whose id is already in use.
 */
export function buildStoredCtes(
  kind: MessageKind,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const seq = sql`last_seq + row_number() over (order by position)`;
  // A conflict uses up a number, and a gap makes every device fetch. So it is left to resolve only
  // an id that was stored after this statement began.
  return sql`
    stored as (
      insert into messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, sent_at)
      select id, thread_id, ${seq}, ${seq}, ${sql.lit(kind)}, sender_id, text, photo_url, sent_at
      from thread, incoming
      where ${condition} and not exists (select from messages where messages.id = incoming.id)
      on conflict (id) do nothing
      returning id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, sent_at, is_deleted
    ),
    advanced as (
      update threads set last_seq = newest.seq, last_message_at = newest.sent_at
      from (select thread_id, seq, sent_at from stored order by seq desc limit 1) as newest
      where threads.id = newest.thread_id
    )
  `;
}
