import { ApiError } from '@turnout/domain/api/errors.ts';
import type { MessageContent } from '@turnout/domain/chat/message.ts';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import {
  canReadThread,
  createThreadNotFoundError,
  isThreadReadOnly,
} from '../../access/threads.ts';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { consumeRateLimits, type RateLimit } from '../../core/rate-limit.ts';
import type { Services } from '../../core/services.ts';
import { createTransactionBatcher } from '../../core/transaction-batcher.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { findPhotoRefusals } from '../photos/attach.ts';
import { appendMessages } from './append.ts';
import { notifyOfDirectMessage } from './direct-notifications.ts';
import { lockThreads } from './threads.ts';

const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  label: 'messages',
  maxCount: 1000,
  window: { minutes: 5 },
};

type OutgoingMessage = MessageContent & { id: string };
type SendRequest = OutgoingMessage & { senderId: string };

/** `repeated`: this sender had already sent a message with this id, and nothing changed. */
type SendOutcome = 'stored' | 'repeated';

/** Sends one message as `ctx.userId`, inside the caller's transaction. */
export async function sendMessage(
  ctx: WriteContext,
  threadId: string,
  message: OutgoingMessage,
): Promise<SendOutcome> {
  const [outcome] = await sendMessages(ctx, threadId, [{ ...message, senderId: ctx.userId }]);
  if (outcome instanceof ApiError) throw outcome;
  return outcome ?? 'repeated';
}

/** Simultaneous calls of the returned function for one thread share a transaction. */
export function createMessageSender(
  services: Services,
): (threadId: string, request: SendRequest) => Promise<SendOutcome> {
  return createTransactionBatcher<SendRequest, SendOutcome>(services, sendMessages);
}

/** Returns the outcome or the refusal of each request. */
async function sendMessages(
  ctx: SystemWriteContext,
  threadId: string,
  requests: SendRequest[],
): Promise<(SendOutcome | ApiError)[]> {
  const [thread] = await lockThreads(ctx, [threadId]);
  const isDirect = thread?.kind === 'direct';
  const senderIdsByMessageId = await loadSenderIds(ctx, threadId, requests);
  const newRequests = uniqBy(requests, ({ id }) => id).filter(
    ({ id }) => !senderIdsByMessageId.has(id),
  );

  const refusalsBySenderId = await findRefusals(ctx, { threadId, isDirect }, newRequests);
  const photoRefusals = await findPhotoRefusals(ctx, requests);
  const acceptedRequests = newRequests.filter(
    (request) => !refusalsBySenderId.has(request.senderId) && !photoRefusals.has(request),
  );
  const storedIds = new Set(await appendMessages(ctx, threadId, 'user', acceptedRequests));
  const storedRequests = new Set(acceptedRequests.filter(({ id }) => storedIds.has(id)));
  for (const { id, senderId } of storedRequests) senderIdsByMessageId.set(id, senderId);
  if (isDirect) {
    for (const request of storedRequests) await notifyOfDirectMessage(ctx, threadId, request);
  }

  return requests.map((request) => {
    if (storedRequests.has(request)) return 'stored';
    // A message whose reply was lost was not refused, even if its sender has left the thread since.
    if (senderIdsByMessageId.get(request.id) === request.senderId) return 'repeated';
    return (
      refusalsBySenderId.get(request.senderId) ??
      photoRefusals.get(request) ??
      new ApiError('id-taken', `The id ${request.id} is already in use`)
    );
  });
}

const selectStoredMessages = defineStatement(
  (db, { messageIds }: Placeholders<{ messageIds: string[] }>) =>
    db
      .selectFrom('messages')
      .select(['id', 'threadId', 'senderId'])
      .where(isAnyOf('id', messageIds)),
);

/** The senders of those requested ids that the thread already holds. */
async function loadSenderIds(
  ctx: SystemWriteContext,
  threadId: string,
  requests: SendRequest[],
): Promise<Map<string, string | null>> {
  const messageIds = requests.map((request) => request.id);
  const rows = await selectStoredMessages(ctx.db, { messageIds });
  const threadRows = rows.filter((row) => row.threadId === threadId);
  return new Map(threadRows.map((row) => [row.id, row.senderId]));
}

interface RightsInput {
  threadId: string;
  isDirect: boolean;
  senderIds: string[];
  now: Date;
}

const selectSenderRights = defineStatement(
  (_db, { threadId, isDirect, senderIds, now }: Placeholders<RightsInput>) => {
    const senderId = sql.ref<string>('sender.id');
    // The read-only rule is a large query that can hold for direct threads only.
    return sql<{ id: string; canRead: boolean; isReadOnly: boolean }>`
    select
      sender.id,
      ${canReadThread(senderId, threadId)} as can_read,
      ${isDirect ? isThreadReadOnly(senderId, threadId, now) : sql`false`} as is_read_only
    from unnest(${hideFromPlanner(senderIds, 'uuid[]')}) as sender (id)
  `;
  },
);

/** Checks each sender's right to write, and counts their requests against the rate limit. */
async function findRefusals(
  ctx: SystemWriteContext,
  { threadId, isDirect }: { threadId: string; isDirect: boolean },
  requests: SendRequest[],
): Promise<Map<string, ApiError>> {
  const senderIds = requests.map((request) => request.senderId);
  const rows = await selectSenderRights(ctx.db, { threadId, isDirect, senderIds, now: ctx.now });
  const refusedRows = rows.filter(({ canRead, isReadOnly }) => !canRead || isReadOnly);
  const refusals = new Map(
    refusedRows.map(({ id, canRead }) => [id, createAccessRefusal(canRead)]),
  );
  const writerIds = senderIds.filter((id) => !refusals.has(id));
  return new Map([...refusals, ...(await consumeRateLimits(ctx, MESSAGE_LIMIT, writerIds))]);
}

function createAccessRefusal(canRead: boolean): ApiError {
  if (!canRead) return createThreadNotFoundError();
  return new ApiError('forbidden', "You can't send messages in this chat any more");
}
