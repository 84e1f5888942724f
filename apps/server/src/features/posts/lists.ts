import { type Page } from '@turnout/domain/api/page.ts';
import type { PostFilter, PostView } from '@turnout/domain/posts/post.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { assertCommunityVisible } from '../../access/communities.ts';
import { assertEventVisible } from '../../access/events.ts';
import { selectVisiblePosts } from '../../access/posts.ts';
import type { ReadContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
} from '../../core/paging.ts';
import { compareRow, type Operand } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadPostViews } from './view.ts';

/** The sort key of every list of posts, in descending order. */
export interface PostKey {
  createdAt: Date;
  id: string;
}

export type PostPosition = [createdAt: string, id: string];

export function toPostPosition({ createdAt, id }: PostKey): PostPosition {
  return [createdAt.toISOString(), id];
}

/** Those of `posts` that follow `after`, newest first. */
export function selectNewestPosts(
  posts: SelectQueryBuilder<DB, 'posts', object>,
  after: [createdAt: Operand<string>, id: Operand<string>] | null,
): SelectQueryBuilder<DB, 'posts', PostKey> {
  const keys = posts
    .select(['posts.createdAt', 'posts.id'])
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc');
  return after ? keys.where(compareRow(['posts.createdAt', 'posts.id'], '<', after)) : keys;
}

export async function listPosts(
  ctx: ReadContext,
  { kind, ...ids }: PostFilter,
  cursor: string | undefined,
): Promise<Page<PostView>> {
  if (ids.communityId) await assertCommunityVisible(ctx, ids.communityId);
  if (ids.eventId) await assertEventVisible(ctx, ids.eventId);

  const after = cursor ? decodeCursor(cursor, timeAndIdCursorSchema) : null;
  let query = selectNewestPosts(selectVisiblePosts(ctx), after)
    .where((eb) => eb.and(ids))
    .limit(PAGE_QUERY_LIMIT);
  // A literal lets a prepared statement use the partial index.
  if (kind) query = query.where('kind', '=', sql.lit(kind));

  const { items, nextCursor } = toPage(await query.execute(), toPostPosition);
  const postIds = items.map((row) => row.id);
  return { items: await loadPostViews(ctx, postIds), nextCursor };
}
