import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { canSeePost } from '../../access/posts.ts';
import { selectConnectedIds } from '../../access/users.ts';
import { PAGE_QUERY_LIMIT } from '../../core/paging.ts';
import type { Database } from '../../db/database.ts';
import type { SelectQuery } from '../../db/json.ts';
import type { Posts } from '../../db/tables.ts';
import { selectNewestPosts, type PostKey } from '../posts/lists.ts';

const POST_COLUMNS = sql`id, created_at, author_id, community_id, audience`;

/** Each post under both of its sources. Either kind of source has an index by time. */
const POSTS_BY_SOURCE = sql<Posts>`(
  select 'author' as source_kind, author_id as source_id, ${POST_COLUMNS} from posts
  union all
  select 'community', community_id, ${POST_COLUMNS} from posts
)`;

/** A post can be the newest of two sources, so this many have a page of distinct newest posts. */
const SOURCE_LIMIT = sql`2 * ${PAGE_QUERY_LIMIT}`;

/**
 * A subquery of a page and one more of the posts of a user, their connections and their communities.
 * Only the sources with the newest posts can contribute, so each of the others costs one index lookup.
 */
export function selectFeedPosts(
  db: Database,
  userId: RawBuilder<string>,
  after: [createdAt: RawBuilder<string>, id: RawBuilder<string>] | null,
): SelectQuery<PostKey> {
  const sourcePosts = selectNewestPosts(
    db
      .selectFrom(POSTS_BY_SOURCE.as('posts'))
      .where(sql<SqlBool>`(source_kind, source_id) = (source.kind, source.id)`)
      .where(canSeePost(userId)),
    after,
  );
  const candidates = sql<PostKey>`(
    select candidate.created_at, candidate.id
    from
      (
        select source.kind, source.id
        from ${selectSources(userId)} as source (kind, id), lateral ${sourcePosts.limit(sql.lit(1))} as newest
        order by newest.created_at desc, newest.id desc
        limit ${SOURCE_LIMIT}
      ) as source,
      lateral ${sourcePosts.limit(PAGE_QUERY_LIMIT)} as candidate
  )`;
  return db
    .selectFrom(candidates.as('candidates'))
    .select(['createdAt', 'id'])
    .distinct()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
}

function selectSources(userId: RawBuilder<string>): RawBuilder<unknown> {
  return sql`(
    select 'author', ${userId}
    union all
    select 'author', id from ${selectConnectedIds(userId)} as connected (id)
    union all
    select 'community', id from ${selectOwnCommunityIds(userId)} as own (id)
  )`;
}
