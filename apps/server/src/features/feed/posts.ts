import { sql, type RawBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { selectConnectedIds } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { selectNewestPosts, type PostKey, type PostPosition } from '../posts/lists.ts';

interface FeedPostRequest {
  /** The last post of the previous pages. */
  after: PostPosition | null;
  limit: number;
}

/** The next `limit` posts of the user, their connections and their communities, in one query. */
export async function findFeedPosts(
  ctx: ReadContext,
  request: FeedPostRequest,
): Promise<PostKey[]> {
  const authorIds = sql<string>`(select ${ctx.userId}::uuid union all ${selectConnectedIds(ctx.userId)})`;
  const { rows } = await sql<PostKey>`
    ${selectFromSources(ctx, request, 'authorId', authorIds)}
    union
    ${selectFromSources(ctx, request, 'communityId', selectOwnCommunityIds(ctx.userId))}
    order by created_at desc, id desc
    limit ${sql.lit(request.limit)}
  `.execute(ctx.db);
  return rows;
}

/**
 * A superset of the newest `limit` posts whose `column` is in `sourceIds`. Only the `limit` sources
 * with the newest posts can contribute, so each of the others costs one index lookup.
 */
function selectFromSources(
  ctx: ReadContext,
  { after, limit }: FeedPostRequest,
  column: 'authorId' | 'communityId',
  sourceIds: RawBuilder<string>,
): RawBuilder<PostKey> {
  const sourcePosts = selectNewestPosts(ctx, after).where(
    column,
    '=',
    sql.ref<string>('source.id'),
  );
  return sql`
    select candidate.created_at, candidate.id
    from
      (
        select source.id
        from ${sourceIds} as source (id), lateral ${sourcePosts.limit(sql.lit(1))} as newest
        order by newest.created_at desc, newest.id desc
        limit ${sql.lit(limit)}
      ) as source,
      lateral ${sourcePosts.limit(sql.lit(limit))} as candidate
  `;
}
