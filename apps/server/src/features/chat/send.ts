import { ApiError } from '@turnout/domain/api/errors.ts';
import type { MessageContent } from '@turnout/domain/chat/message.ts';
import { uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { createIdTakenError } from '../../core/client-id.ts';
import {
  createSystemContext,
  type SystemWriteContext,
  type WriteContext,
} from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { runInAutocommit, runInTransaction } from '../../core/transaction.ts';
import { createWriteBatcher } from '../../core/write-batcher.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { ThreadKind } from '../../db/tables.ts';
import { findPhotoRefusals } from '../photos/attach.ts';
import { notifyOfDirectMessage } from './direct-notifications.ts';
import { storeAllowedMessages, type TargetThread } from './store.ts';
import { loadThreadKind } from './threads.ts';

const MAX_CACHED_KIND_COUNT = 10_000;

type OutgoingMessage = MessageContent & { id: string };
type SendRequest = OutgoingMessage & { senderId: string };

/** `repeated`: this sender had already sent a message with this id, and nothing changed. */
type SendOutcome = 'stored' | 'repeated';

/** Sends one message to an event's thread, inside the caller's transaction. */
export async function sendEventMessage(
  ctx: WriteContext,
  threadId: string,
  message: OutgoingMessage,
): Promise<SendOutcome> {
  const request = { ...message, senderId: ctx.userId };
  const [outcome] = await sendMessages(ctx, { threadId, kind: 'event' }, [request]);
  if (outcome instanceof ApiError) throw outcome;
  return outcome ?? 'repeated';
}

/** Simultaneous calls of the returned function for one thread share a commit. */
export function createMessageSender(
  services: Services,
): (threadId: string, request: SendRequest) => Promise<SendOutcome> {
  // A thread's kind never changes.
  const kindsByThreadId = new LRUCache<string, ThreadKind>({ max: MAX_CACHED_KIND_COUNT });

  return createWriteBatcher<SendRequest, SendOutcome>(async (threadId, requests) => {
    const kind = kindsByThreadId.get(threadId) ?? (await loadThreadKind(services.db, threadId));
    kindsByThreadId.set(threadId, kind);
    // A direct message's notification and a photo's lock are further statements.
    const needsTransaction = kind === 'direct' || requests.some((request) => request.photoUrl);
    const runAtomically = needsTransaction ? runInTransaction : runInAutocommit;
    return runAtomically(createSystemContext(services), (ctx) =>
      sendMessages(ctx, { threadId, kind }, requests),
    );
  });
}

/** Returns the outcome or the refusal of each request. */
async function sendMessages(
  ctx: SystemWriteContext,
  thread: TargetThread,
  requests: SendRequest[],
): Promise<(SendOutcome | ApiError)[]> {
  const photoRefusals = await findPhotoRefusals(ctx, requests);
  const candidates = uniqBy(
    requests.filter((request) => !photoRefusals.has(request)),
    (request) => request.id,
  );
  const refusals = await storeAllowedMessages(ctx, thread, candidates);
  const storedRequests = new Set(candidates.filter((request) => !refusals.has(request)));
  if (thread.kind === 'direct') {
    for (const request of storedRequests)
      await notifyOfDirectMessage(ctx, thread.threadId, request);
  }

  const otherRequests = requests.filter((request) => !storedRequests.has(request));
  const senderIdsByMessageId = await loadSenderIds(ctx, thread.threadId, otherRequests);
  return requests.map((request) => {
    if (storedRequests.has(request)) return 'stored';
    // A message whose reply was lost was not refused, even if its sender has left the thread since.
    if (senderIdsByMessageId.get(request.id) === request.senderId) return 'repeated';
    return refusals.get(request) ?? photoRefusals.get(request) ?? createIdTakenError(request.id);
  });
}

/** The senders of those requested ids that the thread holds. */
async function loadSenderIds(
  ctx: SystemWriteContext,
  threadId: string,
  requests: SendRequest[],
): Promise<Map<string, string | null>> {
  if (requests.length === 0) return new Map();
  const messageIds = requests.map((request) => request.id);
  const rows = await ctx.db
    .selectFrom('messages')
    .select(['id', 'threadId', 'senderId'])
    .where(isAnyOf('id', messageIds))
    .execute();
  const threadRows = rows.filter((row) => row.threadId === threadId);
  return new Map(threadRows.map((row) => [row.id, row.senderId]));
}
