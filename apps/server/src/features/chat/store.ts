import { ApiError } from '@turnout/domain/api/errors.ts';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import {
  canReadThread,
  createThreadNotFoundError,
  isThreadReadOnly,
} from '../../access/threads.ts';
import { createIdTakenError } from '../../core/client-id.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { buildCounterUpsert, createRateLimitError, type RateLimit } from '../../core/rate-limit.ts';
import type { Database } from '../../db/database.ts';
import { selectJsonObject } from '../../db/json.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { ThreadKind } from '../../db/tables.ts';
import { relayMessage } from '../../realtime/message-relay.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';
import {
  buildIncomingCte,
  buildStoredCtes,
  buildThreadCte,
  toMessageBatch,
  type MessageBatch,
  type NewMessage,
} from './append.ts';
import { selectMessages } from './message-view.ts';

const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  label: 'messages',
  maxCount: 1000,
  window: { minutes: 5 },
};

export interface TargetThread {
  threadId: string;
  kind: ThreadKind;
}

type Refusal = 'unreadable' | 'read-only' | 'rate-limited' | 'id-taken';

interface CheckedMessage {
  id: string;
  /** Null when the message was stored. */
  refusal: Refusal | null;
  /** The stored message. Null in a batch, where one read of the table is cheaper than relaying each. */
  json: string | null;
}

const getInsertStatement = memoize((kind: ThreadKind) =>
  defineStatement((db, batch: Placeholders<MessageBatch>) => buildInsert(db, kind, batch)),
);

/**
 * Stores the messages whose senders may write to the thread and are within the rate limit. Their
 * ids must be distinct. Returns the refusals of the others.
 */
export async function storeAllowedMessages<Message extends NewMessage>(
  ctx: SystemWriteContext,
  { threadId, kind }: TargetThread,
  messages: Message[],
): Promise<Map<Message, ApiError>> {
  const insertMessages = getInsertStatement(kind);
  const rows = await insertMessages(ctx.db, toMessageBatch(threadId, ctx.now, messages));
  if (rows[0]?.json) relayMessage(ctx, threadId, rows[0].json);
  else if (rows.some((row) => row.refusal === null)) signalMessagesChanged(ctx, [threadId]);

  const refusalsById = new Map(rows.map((row) => [row.id, row.refusal]));
  const errorsByMessage = new Map<Message, ApiError>();
  for (const message of messages) {
    const refusal = refusalsById.get(message.id);
    if (refusal) errorsByMessage.set(message, createRefusalError(refusal, message.id));
  }
  return errorsByMessage;
}

/** One statement, because a lone message's latency is mostly round trips. */
function buildInsert(
  db: Database,
  kind: ThreadKind,
  batch: Placeholders<MessageBatch>,
): RawBuilder<CheckedMessage> {
  const { threadId, now, messages } = batch;
  const senderId = sql.ref<string>('incoming.senderId');
  // The read-only rule is a large query that can hold for direct threads only.
  const isReadOnly = kind === 'direct' ? isThreadReadOnly(senderId, threadId, now) : sql`false`;
  // `thread` is locked before the counters, or waiting for it would block its senders in other threads.
  const costs = sql`(select sender_id::text, message_count from thread, rights where can_read and not is_read_only)`;
  const isWithinLimit = sql`${senderId} = any(array(select key::uuid from counted))`;
  // A statement cannot read its own inserts from the table, so `stored` takes the table's name.
  const json = sql`(with messages as (table stored) select ${selectJsonObject(selectMessages({ db }))})`;
  return sql`
    with
      ${buildIncomingCte(batch)},
      ${buildThreadCte(batch)},
      rights as (
        select
          ${senderId},
          count(*) as message_count,
          ${canReadThread(senderId, threadId, kind)} as can_read,
          ${isReadOnly} as is_read_only
        from incoming
        group by ${senderId}
      ),
      counted as (${buildCounterUpsert(MESSAGE_LIMIT, now, costs)}),
      ${buildStoredCtes('user', isWithinLimit)}
    select
      incoming.id,
      case
        when not can_read or not exists (table thread) then 'unreadable'
        when is_read_only then 'read-only'
        when not ${isWithinLimit} then 'rate-limited'
        when incoming.id <> all(array(select id from stored)) then 'id-taken'
      end as refusal,
      ${'single' in messages ? json : sql`null`}::text as json
    from incoming join rights using (sender_id)
  `;
}

function createRefusalError(refusal: Refusal, messageId: string): ApiError {
  switch (refusal) {
    case 'unreadable':
      return createThreadNotFoundError();
    case 'read-only':
      return new ApiError('forbidden', "You can't send messages in this chat any more");
    case 'rate-limited':
      return createRateLimitError(MESSAGE_LIMIT);
    case 'id-taken':
      return createIdTakenError(messageId);
  }
}
