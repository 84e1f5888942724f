import { selectSharedView } from '@turnout/domain/activities/shared-views.ts';
import type { PostView } from '@turnout/domain/posts/post.ts';
import { compact, keyBy } from 'es-toolkit/array';
import { canSeeCommunity } from '../../access/communities.ts';
import { canSeePost, createPostNotFoundError } from '../../access/posts.ts';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { selectJsonObject } from '../../db/json.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { loadSharedActivities } from '../activities/sharing.ts';
import { loadEventViews } from '../events/view.ts';
import { selectUserSummary } from '../users/view.ts';
import { countCheers, countComments, hasCheered } from './reaction-counts.ts';

interface ViewInput {
  userId: string;
  postIds: string[];
}

const selectPostViews = defineStatement((db, input: Placeholders<ViewInput>) => {
  const userId = hideFromPlanner(input.userId, 'uuid');
  return db
    .selectFrom('posts')
    .where(canSeePost(userId))
    .where(isAnyOf('posts.id', hideFromPlanner(input.postIds, 'uuid[]')))
    .select(['id', 'kind', 'authorId', 'text', 'photoUrl', 'audience', 'createdAt'])
    .select(['eventId', 'activityId', 'hasMap', 'isEventStretch'])
    .select((eb) => [
      selectUserSummary(eb.ref('posts.authorId')).$notNull().as('author'),
      selectJsonObject(
        eb
          .selectFrom('communities')
          .select(['communities.id', 'name', 'activities'])
          .whereRef('communities.id', '=', 'posts.communityId')
          .where(canSeeCommunity(userId)),
      ).as('community'),
      countCheers(userId).as('cheerCount'),
      countComments(userId).as('commentCount'),
      hasCheered(userId).as('hasCheered'),
    ]);
});

/** Builds every post response, in three queries. Keeps the order of `postIds` and omits hidden posts. */
export async function loadPostViews(ctx: ReadContext, postIds: string[]): Promise<PostView[]> {
  if (postIds.length === 0) return [];
  const rows = await selectPostViews(ctx.db, { userId: ctx.userId, postIds });
  const [events, activitiesById] = await Promise.all([
    loadEventViews(ctx, compact(rows.map((row) => row.eventId))),
    loadSharedActivities(ctx, compact(rows.map((row) => row.activityId))),
  ]);
  const views = rows.map(({ hasMap, isEventStretch, ...row }): PostView => {
    const event = events.find(({ id }) => id === row.eventId) ?? null;
    const sharedViews = row.activityId ? activitiesById.get(row.activityId) : undefined;
    return {
      ...row,
      communityId: row.community?.id ?? null,
      eventId: event?.id ?? null,
      event,
      activity: sharedViews ? selectSharedView(sharedViews, { hasMap, isEventStretch }) : null,
      createdAt: row.createdAt.toISOString(),
    };
  });
  const viewsById = keyBy(views, (view) => view.id);
  return postIds.flatMap((postId) => viewsById[postId] ?? []);
}

export async function loadPostView(ctx: ReadContext, postId: string): Promise<PostView> {
  const [post] = await loadPostViews(ctx, [postId]);
  if (!post) throw createPostNotFoundError();
  return post;
}
