import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { canSeePost } from '../../access/posts.ts';
import { selectConnectedIds } from '../../access/users.ts';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { selectNewestPosts, type PostKey } from '../posts/lists.ts';

/** An author's or a community's id, in the query that `selectFromSources` builds. */
const SOURCE_ID = sql.ref<string>('source.id');

/** A subquery of a page and one more of the posts of a user, their connections and their communities. */
export function selectFeedPosts(
  db: Database,
  userId: RawBuilder<string>,
  after: [createdAt: RawBuilder<string>, id: RawBuilder<string>] | null,
): RawBuilder<PostKey> {
  const posts = selectNewestPosts(db.selectFrom('posts').where(canSeePost(userId)), after);
  const authorIds = sql<string>`(select ${userId} union all ${selectConnectedIds(userId)})`;
  return sql`(
    ${selectFromSources(authorIds, posts.where('authorId', '=', SOURCE_ID))}
    union
    ${selectFromSources(selectOwnCommunityIds(userId), posts.where('communityId', '=', SOURCE_ID))}
    order by created_at desc, id desc
    limit ${PAGE_QUERY_LIMIT}
  )`;
}

/**
 * A superset of the newest page of posts of all `sourceIds`. Only the sources with the newest
 * posts can contribute, so each of the others costs one index lookup.
 */
function selectFromSources(
  sourceIds: RawBuilder<string>,
  sourcePosts: SelectQueryBuilder<DB, 'posts', PostKey>,
): RawBuilder<PostKey> {
  return sql`
    select candidate.created_at, candidate.id
    from
      (
        select source.id
        from ${sourceIds} as source (id), lateral ${sourcePosts.limit(sql.lit(1))} as newest
        order by newest.created_at desc, newest.id desc
        limit ${PAGE_QUERY_LIMIT}
      ) as source,
      lateral ${sourcePosts.limit(PAGE_QUERY_LIMIT)} as candidate
  `;
}
