import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { canReadThread, isThreadReadOnly } from '../../access/threads.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { buildCounterUpsert, type RateLimit } from '../../core/rate-limit.ts';
import type { Database } from '../../db/database.ts';
import { selectJsonObject } from '../../db/json.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { ThreadKind } from '../../db/tables.ts';
import { relayMessage } from '../../realtime/message-relay.ts';
import { signalMessagesChanged } from '../../realtime/signals.ts';
import {
  buildIncomingCte,
  buildStoredCtes,
  toMessageBatch,
  type MessageBatch,
  type NewMessage,
} from './append.ts';
import { selectMessages } from './message-view.ts';

export const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  label: 'messages',
  maxCount: 1000,
  window: { minutes: 5 },
};

export interface TargetThread {
  threadId: string;
  kind: ThreadKind;
}

interface StoredMessage {
  id: string;
  /** Null in a batch, where one read of the table is cheaper than relaying every message. */
  json: string | null;
}

const getInsertStatement = memoize((kind: ThreadKind) =>
  defineStatement((db, batch: Placeholders<MessageBatch>) => buildInsert(db, kind, batch)),
);

/**
 * Stores the messages whose senders may write to the thread and are within the rate limit, and
 * returns their ids. The ids of `messages` must be distinct.
 */
export async function storeAllowedMessages(
  ctx: SystemWriteContext,
  { threadId, kind }: TargetThread,
  messages: NewMessage[],
): Promise<Set<string>> {
  const insertMessages = getInsertStatement(kind);
  const rows = await insertMessages(ctx.db, toMessageBatch(threadId, ctx.now, messages));
  if (rows[0]?.json) relayMessage(ctx, threadId, rows[0].json);
  else if (rows.length > 0) signalMessagesChanged(ctx, [threadId]);
  return new Set(rows.map((row) => row.id));
}

/** One statement, because a lone message's latency is mostly round trips. */
function buildInsert(
  db: Database,
  kind: ThreadKind,
  batch: Placeholders<MessageBatch>,
): RawBuilder<StoredMessage> {
  const { threadId, now, messages } = batch;
  const senderId = sql.ref<string>('incoming.senderId');
  // The read-only rule is a large query that can hold for direct threads only.
  const isReadOnly = kind === 'direct' ? isThreadReadOnly(senderId, threadId, now) : sql`false`;
  // In a `where`, the rights would become a join, which can read every member for each message.
  const costs = sql`(
    select ${senderId}::text, count(*) from incoming
    group by ${senderId}
    having ${canReadThread(senderId, threadId, kind)} and not ${isReadOnly}
  )`;
  // The array is built whole, so every counter is locked before the thread is.
  const isCounted = sql`${senderId} = any(array(select key::uuid from counted))`;
  // A statement cannot read its own inserts from the table, so `stored` takes the table's name.
  const json = sql`(with messages as (table stored) select ${selectJsonObject(selectMessages({ db }))})`;
  return sql`
    with
      ${buildIncomingCte(batch)},
      counted as (${buildCounterUpsert(MESSAGE_LIMIT, now, costs)}),
      ${buildStoredCtes(batch, 'user', isCounted)}
    select id, ${'single' in messages ? json : sql`null`}::text as json from stored
  `;
}
