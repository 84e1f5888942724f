import { contract } from '@turnout/domain/api/contract.ts';
import { assertCommunityHost, assertCommunityVisible } from '../../access/communities.ts';
import { canManageEvent } from '../../access/events.ts';
import type { WriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { defineWriteRoute, type Route } from '../../http/route.ts';
import { loadCommunityView } from '../communities/view.ts';
import { lockHostedSeries } from '../events/locks.ts';
import { loadEventView } from '../events/view.ts';
import { assertOwnPhoto } from '../photos/attach.ts';

export const coverRoutes: Route[] = [
  defineWriteRoute(contract.setEventCover, {
    apply: (ctx, { params, body }) => setEventCover(ctx, params.id, body.photoUrl),
    respond: (ctx, { params }) => loadEventView(ctx, params.id),
  }),
  defineWriteRoute(contract.setCommunityCover, {
    apply: (ctx, { params, body }) => setCommunityCover(ctx, params.id, body.photoUrl),
    respond: (ctx, { params }) => loadCommunityView(ctx, params.id),
  }),
];

async function setEventCover(
  ctx: WriteContext,
  eventId: string,
  photoUrl: string | null,
): Promise<void> {
  const { dates } = await lockHostedSeries(ctx, eventId);
  // A duplicate reuses the cover of its original, which another host may have uploaded.
  if (photoUrl && !(await isCoverOfHostedEvent(ctx, photoUrl))) await assertOwnPhoto(ctx, photoUrl);
  const eventIds = dates.map((date) => date.id);
  await ctx.db.updateTable('events').set({ photoUrl }).where(isAnyOf('id', eventIds)).execute();
}

async function isCoverOfHostedEvent(ctx: WriteContext, photoUrl: string): Promise<boolean> {
  const event = await ctx.db
    .selectFrom('events')
    .select('id')
    .where('photoUrl', '=', photoUrl)
    .where(canManageEvent(ctx.userId))
    .limit(1)
    .executeTakeFirst();
  return event !== undefined;
}

async function setCommunityCover(
  ctx: WriteContext,
  communityId: string,
  photoUrl: string | null,
): Promise<void> {
  await assertCommunityVisible(ctx, communityId);
  await assertCommunityHost(ctx, communityId);
  await assertOwnPhoto(ctx, photoUrl);
  await ctx.db.updateTable('communities').set({ photoUrl }).where('id', '=', communityId).execute();
}
