import { type Page } from '@turnout/domain/api/page.ts';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { addWeeks } from 'date-fns/addWeeks';
import { sql, type RawBuilder } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
} from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import { selectOwnThreads } from './own-threads.ts';
import { loadThreadViews } from './thread-view.ts';

export async function listThreads(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<Page<ThreadView>> {
  let query = ctx.db
    .selectFrom(selectOwnThreads(ctx.userId))
    .select(['id', 'activeAt'])
    .where(isListed(ctx.now))
    .orderBy('activeAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where(
      compareRow(['activeAt', 'id'], '<', decodeCursor(cursor, timeAndIdCursorSchema)),
    );
  }
  const { items, nextCursor } = toPage(await query.execute(), (row) => [row.activeAt, row.id]);
  const threadIds = items.map((row) => row.id);
  return { items: await loadThreadViews(ctx, threadIds), nextCursor };
}

/**
 * A thread with no messages is listed only for a community or an upcoming event. A date of a series
 * is listed from a week before it starts, so that 26 empty chats do not fill the list.
 */
function isListed(now: Date): RawBuilder<boolean> {
  return sql`(
    threads.last_seq > 0
    or threads.kind = 'community'
    or (
      select end_at > ${now} and (series_id is null or start_at < ${addWeeks(now, 1)})
      from events
      where events.thread_id = threads.id
    )
  )`;
}
