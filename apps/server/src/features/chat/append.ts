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

/** New messages of one thread, as an array for each column. */
export interface MessageBatch {
  threadId: string;
  kind: string;
  now: Date;
  ids: string[];
  senderIds: (string | null)[];
  texts: string[];
  photoUrls: (string | null)[];
}

const insertMessages = defineStatement(
  (_db, batch: Placeholders<MessageBatch>) =>
    sql`with ${buildIncomingCte(batch)}, ${buildStoredCtes(sql`true`)} select`,
);

/** Stores `messages` in order, with no check of their senders. */
export async function appendMessages(
  ctx: SystemWriteContext,
  threadId: string,
  kind: MessageKind,
  messages: NewMessage[],
): Promise<void> {
  await insertMessages(ctx.db, toMessageBatch({ threadId, kind, now: ctx.now }, messages));
  signalMessagesChanged(ctx, [threadId]);
}

export function toMessageBatch(
  sharedFields: { threadId: string; kind: MessageKind; now: Date },
  messages: NewMessage[],
): MessageBatch {
  return {
    ...sharedFields,
    ids: messages.map((message) => message.id),
    senderIds: messages.map((message) => message.senderId),
    texts: messages.map((message) => message.text),
    photoUrls: messages.map((message) => message.photoUrl ?? null),
  };
}

/**
 * Defines `incoming`, with a row for each message, and locks the thread until commit. A locking
 * read returns the row's newest version, so `last_seq` is current even after waiting for the lock.
 */
export function buildIncomingCte(batch: Placeholders<MessageBatch>): RawBuilder<unknown> {
  return sql`
    incoming as (
      select
        id, sender_id, text, photo_url, position, thread_id, last_seq, sent_at,
        ${batch.kind}::message_kind as kind
      from
        (
          select id as thread_id, last_seq, greatest(last_message_at, ${batch.now}) as sent_at
          from threads where id = ${batch.threadId}
          for no key update
        ) as thread,
        unnest(
          ${hideFromPlanner(batch.ids, 'uuid[]')},
          ${batch.senderIds}::uuid[],
          ${batch.texts}::text[],
          ${batch.photoUrls}::text[]
        ) with ordinality as message (id, sender_id, text, photo_url, position)
    )
  `;
}

/**
 * Numbers and inserts the `incoming` messages that satisfy `condition`, and advances the thread's
 * counter. Defines `stored`, which omits a message whose id is already in use.
 */
export function buildStoredCtes(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  const seq = sql`last_seq + row_number() over (order by position)`;
  // A conflict uses up a number, and a gap makes every device fetch. So it is left to resolve only
  // an id that was stored after this statement began.
  return sql`
    stored as (
      insert into messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, sent_at)
      select id, thread_id, ${seq}, ${seq}, kind, sender_id, text, photo_url, sent_at
      from incoming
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
