import { ApiError } from '@turnout/domain/api/errors.ts';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import {
  canReadThread,
  createThreadNotFoundError,
  isThreadReadOnly,
} from '../../access/threads.ts';
import { createIdTakenError } from '../../core/client-id.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import {
  buildCounterUpsert,
  createRateLimitError,
  toCounterWindow,
  type CounterWindow,
  type RateLimit,
} from '../../core/rate-limit.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { relayMessage, signalMessagesChanged } from '../../realtime/signals.ts';
import {
  buildIncomingCte,
  buildStoredCtes,
  toMessageBatch,
  type MessageBatch,
  type NewMessage,
} from './append.ts';
import { selectMessages, toMessage, type MessageRow } from './message-view.ts';

const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  label: 'messages',
  maxCount: 1000,
  window: { minutes: 5 },
};

export interface TargetThread {
  threadId: string;
  isDirect: boolean;
}

interface StatementInput {
  batch: MessageBatch;
  isDirect: boolean;
  window: CounterWindow;
}

interface CheckedMessage {
  id: string;
  canRead: boolean;
  isReadOnly: boolean;
  isWithinLimit: boolean;
  /** Null when the message was not stored. */
  stored: MessageRow | null;
}

/** One statement, because a lone message's latency is mostly round trips. */
const insertAllowedMessages = defineStatement(
  (db, { batch, isDirect, window }: Placeholders<StatementInput>) => {
    const senderId = sql.ref<string>('senders.id');
    // The read-only rule is a large query that can hold for direct threads only.
    const isReadOnly = isDirect
      ? isThreadReadOnly(senderId, batch.threadId, batch.now)
      : sql`false`;
    const costs = sql`(select id::text, message_count from rights where can_read and not is_read_only)`;
    const isWithinLimit = sql`incoming.sender_id::text in (select key from counted)`;
    // A statement cannot read its own inserts from the table, so `stored` takes the table's name.
    const storedViews = sql`(with messages as (table stored) ${selectMessages({ db })})`;
    return sql<CheckedMessage>`
      with
        ${buildIncomingCte(batch)},
        rights as (
          select
            id,
            message_count,
            ${canReadThread(senderId, batch.threadId)} as can_read,
            ${isReadOnly} as is_read_only
          from (select sender_id, count(*) from incoming group by 1) as senders (id, message_count)
        ),
        counted as (${buildCounterUpsert(window, costs)}),
        ${buildStoredCtes(isWithinLimit)}
      select
        incoming.id, can_read, is_read_only,
        ${isWithinLimit} as is_within_limit,
        to_json(stored_view) as stored
      from incoming
      join rights on rights.id = incoming.sender_id
      left join ${storedViews} as stored_view on stored_view.id = incoming.id
    `;
  },
);

/**
 * Stores the messages whose senders may write to the thread and are within the rate limit. Their
 * ids must be distinct. Returns the refusals of the others.
 */
export async function storeAllowedMessages<Message extends NewMessage>(
  ctx: SystemWriteContext,
  { threadId, isDirect }: TargetThread,
  messages: Message[],
): Promise<Map<Message, ApiError>> {
  const rows = await insertAllowedMessages(ctx.db, {
    batch: toMessageBatch({ threadId, kind: 'user', now: ctx.now }, messages),
    isDirect,
    window: toCounterWindow(MESSAGE_LIMIT, ctx.now),
  });
  const storedRows = compact(rows.map((row) => row.stored));
  // In a burst, one read of the table is cheaper than relaying every message.
  if (storedRows[0] && storedRows.length === 1) relayMessage(ctx, toMessage(storedRows[0]));
  if (storedRows.length > 0) signalMessagesChanged(ctx, [threadId]);

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const refusedMessages = messages.filter(({ id }) => !rowsById.get(id)?.stored);
  return new Map(
    refusedMessages.map((message) => [message, createRefusal(rowsById.get(message.id))]),
  );
}

/** `message` is undefined when the thread does not exist. */
function createRefusal(message: CheckedMessage | undefined): ApiError {
  if (!message?.canRead) return createThreadNotFoundError();
  if (message.isReadOnly) {
    return new ApiError('forbidden', "You can't send messages in this chat any more");
  }
  if (!message.isWithinLimit) return createRateLimitError(MESSAGE_LIMIT);
  return createIdTakenError(message.id);
}
