import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import type { FeedFilters, FeedPage } from '@turnout/domain/feed/feed.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { splitPlaceLabel } from '@turnout/domain/places/place.ts';
import { instantSchema } from '@turnout/domain/time/instant.ts';
import type { Origin } from '@turnout/domain/users/origin.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, toPage } from '../../core/paging.ts';
import { loadEventViews } from '../events/view.ts';
import { getGazetteer } from '../places/gazetteer/load.ts';
import { findNearestArea } from '../places/gazetteer/spatial.ts';
import { rankEvents } from './ranking.ts';

const cursorSchema = z.object({
  score: z.int32().nonnegative(),
  startAt: instantSchema.transform((instant) => new Date(instant)),
  id: idSchema,
});

export async function loadFeedPage(
  ctx: ReadContext,
  filters: FeedFilters,
  cursor: string | undefined,
): Promise<FeedPage> {
  const after = cursor ? decodeCursor(cursor, cursorSchema) : null;
  const { interests, homeLabel } = await loadFeedProfile(ctx);
  const ranks = await rankEvents(ctx, { interests, filters, after, limit: PAGE_SIZE + 1 });
  const page = toPage(ranks, (rank) => rank);
  const eventIds = page.items.map((rank) => rank.id);
  const events = await loadEventViews(ctx, eventIds);
  return {
    items: events.map((event) => ({ kind: 'event', event })),
    nextCursor: page.nextCursor,
    centerName: await findCenterName(ctx.origin, homeLabel),
  };
}

function loadFeedProfile(
  ctx: ReadContext,
): Promise<{ interests: Interest[]; homeLabel: string | null }> {
  return ctx.db
    .selectFrom('users')
    .select((eb) => [
      'homeLabel',
      jsonArrayFrom(
        eb.selectFrom('interests').select(['activity', 'skill']).where('userId', '=', ctx.userId),
      ).as('interests'),
    ])
    .where('id', '=', ctx.userId)
    .executeTakeFirstOrThrow();
}

async function findCenterName(
  origin: Origin | null,
  homeLabel: string | null,
): Promise<string | null> {
  const label =
    origin?.source === 'position'
      ? findNearestArea(await getGazetteer(), origin)?.label
      : homeLabel;
  return label ? splitPlaceLabel(label).name : null;
}
