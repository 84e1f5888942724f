import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import type { MessageKind } from '../../db/tables.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';

interface NewMessage {
  id: string;
  senderId: string | null;
  text: string;
  photoUrl?: string | null;
}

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
  const { rows } = await sql<{ id: string }>`
    with thread as (
      update threads
      set last_seq = last_seq + ${messages.length}, last_message_at = greatest(last_message_at, ${ctx.now})
      where id = ${threadId}
      returning id, last_seq - ${messages.length} as previous_seq, last_message_at
    )
    insert into messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, sent_at)
    select
      message.id, thread.id, previous_seq + position, previous_seq + position, ${kind},
      sender_id, text, photo_url, last_message_at
    from thread, unnest(
      ${messages.map((message) => message.id)}::uuid[],
      ${messages.map((message) => message.senderId)}::uuid[],
      ${messages.map((message) => message.text)}::text[],
      ${messages.map((message) => message.photoUrl ?? null)}::text[]
    ) with ordinality as message (id, sender_id, text, photo_url, position)
    on conflict (id) do nothing
    returning id
  `.execute(ctx.db);
  signalMessagesChanged(ctx, [threadId]);
  return rows.map((row) => row.id);
}
