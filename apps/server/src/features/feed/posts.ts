import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { canSeePost } from '../../access/posts.ts';
import { selectConnectedIds } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { selectNewestPosts, type PostKey, type PostPosition } from '../posts/lists.ts';
import { hideFromPlanner } from './conditions.ts';

/** An author's or a community's id, in the query that `selectFromSources` builds. */
const SOURCE_ID = sql.ref<string>('source.id');

/** The `limit` posts of the user, their connections and their communities that follow `after`. */
export async function findFeedPosts(
  ctx: ReadContext,
  { after, limit }: { after: PostPosition | null; limit: number },
): Promise<PostKey[]> {
  const userId = hideFromPlanner(ctx.userId, 'uuid');
  const posts = selectNewestPosts(ctx.db.selectFrom('posts').where(canSeePost(userId)), after);
  const authorIds = sql<string>`(select ${userId} union all ${selectConnectedIds(userId)})`;
  const { rows } = await sql<PostKey>`
    ${selectFromSources(authorIds, posts.where('authorId', '=', SOURCE_ID), limit)}
    union
    ${selectFromSources(selectOwnCommunityIds(userId), posts.where('communityId', '=', SOURCE_ID), limit)}
    order by created_at desc, id desc
    limit ${sql.lit(limit)}
  `.execute(ctx.db);
  return rows;
}

/**
 * A superset of the newest `limit` posts of all `sourceIds`. Only the `limit` sources with the
 * newest posts can contribute, so each of the others costs one index lookup.
 */
function selectFromSources(
  sourceIds: RawBuilder<string>,
  sourcePosts: SelectQueryBuilder<DB, 'posts', PostKey>,
  limit: number,
): RawBuilder<PostKey> {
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
