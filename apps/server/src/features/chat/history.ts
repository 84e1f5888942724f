import type { Page } from '@turnout/domain/api/page.ts';
import { MESSAGE_PAGE_SIZE } from '@turnout/domain/chat/limits.ts';
import type { Message, MessageChanges } from '@turnout/domain/chat/message.ts';
import { sql } from 'kysely';
import {
  canReadThread,
  canSeeMessage,
  createThreadNotFoundError,
  selectHiddenSenderIds,
} from '../../access/threads.ts';
import type { ReadContext } from '../../core/context.ts';
import { selectMessages } from './message-view.ts';

/** A client that is further behind than this receives the newest page instead of every change. */
const MAX_CHANGE_COUNT = 200;

type SyncPosition = Pick<MessageChanges, 'syncCursor' | 'blocksHash'>;

export async function listMessages(
  ctx: ReadContext,
  threadId: string,
  beforeSeq: number | undefined,
): Promise<Page<Message>> {
  await loadSyncPosition(ctx, threadId);
  return loadMessagePage(ctx, threadId, beforeSeq);
}

export async function listMessageChanges(
  ctx: ReadContext,
  threadId: string,
  { after, blocksHash }: { after?: number; blocksHash?: string },
): Promise<MessageChanges> {
  // The cursor is read before the messages, so they cover at least every change up to it.
  const position = await loadSyncPosition(ctx, threadId);
  const canContinue =
    after !== undefined &&
    after <= position.syncCursor &&
    after >= position.syncCursor - MAX_CHANGE_COUNT &&
    (blocksHash === undefined || blocksHash === position.blocksHash);
  if (!canContinue) {
    const { items, nextCursor } = await loadMessagePage(ctx, threadId);
    return { ...position, items, snapshot: { hasOlder: nextCursor !== null } };
  }
  const items = await selectVisibleMessages(ctx, threadId)
    .where('changedSeq', '>', after)
    .orderBy('changedSeq')
    .execute();
  return { ...position, items, snapshot: null };
}

/**
 * Throws unless the user may read the thread. A block hides or reveals messages without changing
 * them, so a cursor is valid only together with the hash of the blocks under which it was issued.
 */
function loadSyncPosition(ctx: ReadContext, threadId: string): Promise<SyncPosition> {
  const blocksHash = sql<string>`md5(${selectHiddenSenderIds(ctx.userId, threadId)}::text)`;
  return ctx.db
    .selectFrom('threads')
    .select(['lastSeq as syncCursor', blocksHash.as('blocksHash')])
    .where('id', '=', threadId)
    .where(canReadThread(ctx.userId, threadId))
    .executeTakeFirstOrThrow(createThreadNotFoundError);
}

async function loadMessagePage(
  ctx: ReadContext,
  threadId: string,
  beforeSeq?: number,
): Promise<Page<Message>> {
  let query = selectVisibleMessages(ctx, threadId)
    .orderBy('seq', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1);
  if (beforeSeq !== undefined) query = query.where('seq', '<', beforeSeq);
  const rows = await query.execute();
  const items = rows.slice(0, MESSAGE_PAGE_SIZE);
  return { items, nextCursor: rows.length > items.length ? String(items.at(-1)?.seq) : null };
}

function selectVisibleMessages(
  ctx: ReadContext,
  threadId: string,
): ReturnType<typeof selectMessages> {
  return selectMessages(ctx)
    .where('threadId', '=', threadId)
    .where(canSeeMessage(ctx.userId, threadId));
}
