import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { MessageKind } from '../../db/tables.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';

interface NewMessage {
  id: string;
  senderId: string | null;
  text: string;
  photoUrl?: string | null;
}

interface InsertInput {
  threadId: string;
  kind: string;
  now: Date;
  /** The length of each array below. */
  messageCount: number;
  ids: string[];
  senderIds: (string | null)[];
  texts: string[];
  photoUrls: (string | null)[];
}

const insertMessages = defineStatement(
  (_db, { threadId, kind, now, messageCount, ...columns }: Placeholders<InsertInput>) => sql<{
    id: string;
  }>`
    with thread as (
      update threads
      set last_seq = last_seq + ${messageCount}, last_message_at = greatest(last_message_at, ${now})
      where id = ${threadId}
      returning id, last_seq - ${messageCount} as previous_seq, last_message_at
    )
    insert into messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, sent_at)
    select
      message.id, thread.id, previous_seq + position, previous_seq + position, ${kind},
      sender_id, text, photo_url, last_message_at
    from thread, unnest(
      ${columns.ids}::uuid[],
      ${columns.senderIds}::uuid[],
      ${columns.texts}::text[],
      ${columns.photoUrls}::text[]
    ) with ordinality as message (id, sender_id, text, photo_url, position)
    on conflict (id) do nothing
    returning id
  `,
);

/**
 * Numbers `messages` in order and stores them, holding the thread's row lock until commit.
 * Returns the ids that were stored, which omits an id that is already in use.
 */
export async function appendMessages(
  ctx: SystemWriteContext,
  threadId: string,
  kind: MessageKind,
  messages: NewMessage[],
): Promise<string[]> {
  if (messages.length === 0) return [];
  const rows = await insertMessages(ctx.db, {
    threadId,
    kind,
    now: ctx.now,
    messageCount: messages.length,
    ids: messages.map((message) => message.id),
    senderIds: messages.map((message) => message.senderId),
    texts: messages.map((message) => message.text),
    photoUrls: messages.map((message) => message.photoUrl ?? null),
  });
  signalMessagesChanged(ctx, [threadId]);
  return rows.map((row) => row.id);
}
