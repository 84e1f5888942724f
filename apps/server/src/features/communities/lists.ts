import type { Page } from '@turnout/domain/api/page.ts';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { sql } from 'kysely';
import { assertCommunityVisible } from '../../access/communities.ts';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { toSinglePage } from '../../core/paging.ts';
import { loadEventPage } from '../events/lists.ts';
import { loadCommunityViews } from './view.ts';

export async function listMyCommunities(ctx: ReadContext): Promise<Page<CommunityView>> {
  const rows = await ctx.db
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select('id')
    .where('userId', '=', ctx.userId)
    .orderBy('role', 'desc')
    .orderBy(sql`lower(name)`)
    .execute();
  const communityIds = rows.map((row) => row.id);
  return toSinglePage(await loadCommunityViews(ctx, communityIds));
}

export async function listCommunityEvents(
  ctx: ReadContext,
  communityId: string,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  await assertCommunityVisible(ctx, communityId);
  const seriesOrEventId = sql`coalesce(series_id, id)`;
  const nextDateIds = selectVisibleEvents(ctx)
    .select('id')
    .distinctOn(seriesOrEventId)
    .where('communityId', '=', communityId)
    .where('status', '=', 'published')
    .where('endAt', '>', ctx.now)
    .orderBy(seriesOrEventId)
    .orderBy('startAt');
  const events = ctx.db.selectFrom('events').where('id', 'in', nextDateIds);
  return loadEventPage(ctx, events, { cursor, order: 'asc' });
}
