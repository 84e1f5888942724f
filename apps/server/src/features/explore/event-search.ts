import { MAX_SERIES_DATE_COUNT } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { preventIndexUse } from '../../db/expressions.ts';
import { loadEventViews } from '../events/view.ts';
import { listCellsAround } from '../feed/grid.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { hasNameWords, hasNameWordsUnindexed } from '../places/name-words.ts';
import { listSoonestMatches } from './soonest.ts';
import { isUpcomingFor, selectFirstDate, type EventCondition } from './upcoming.ts';

const MAX_RESULT_COUNT = 30;
const NEARBY_RADIUS_M = MAX_DISTANCE_KM * 1000;
const NEARBY_SCANNED_COUNT = 4000;
/** Lower, because every scanned event has its title tested. */
const DISTANT_SCANNED_COUNT = 300;
/** Bounds the work for a word that matches all over the world. Each date of a series is a match. */
const MAX_DISTANT_MATCH_COUNT = MAX_RESULT_COUNT * MAX_SERIES_DATE_COUNT;
const WORD_CHARACTER = /[\p{Letter}\p{Number}]/u;

/** Upcoming events by title: the nearby ones and then the others, each soonest first. */
export async function searchEvents(ctx: ReadContext, searchText: string): Promise<EventView[]> {
  if (!WORD_CHARACTER.test(searchText)) return [];
  const eventIds = await listNearbyIds(ctx, searchText);
  if (eventIds.length < MAX_RESULT_COUNT) eventIds.push(...(await listDistantIds(ctx, searchText)));
  return loadEventViews(ctx, uniq(eventIds).slice(0, MAX_RESULT_COUNT));
}

async function listNearbyIds(ctx: ReadContext, searchText: string): Promise<string[]> {
  if (!ctx.origin) return [];
  const isNearby = preventIndexUse(isRowInBounds(createBoundsAround(ctx.origin, NEARBY_RADIUS_M)));
  const soonestIds = await findFullListAmongSoonest(
    ctx,
    sql`${isNearby} and ${hasNameWordsUnindexed('title', searchText)}`,
    NEARBY_SCANNED_COUNT,
  );
  if (soonestIds) return soonestIds;

  const cells = listCellsAround(ctx.origin, NEARBY_RADIUS_M);
  return listNextDateIds(
    ctx,
    sql`array[cell] && (select ${cells}::integer[]) and ${isNearby} and ${hasNameWords('title', searchText)}`,
  );
}

async function listDistantIds(ctx: ReadContext, searchText: string): Promise<string[]> {
  const hasTitle = hasNameWordsUnindexed('title', searchText);
  const soonestIds = await findFullListAmongSoonest(ctx, hasTitle, DISTANT_SCANNED_COUNT);
  if (soonestIds) return soonestIds;

  // The sample can hold a later date of a series without its next one.
  const nextDate = selectFirstDate('series.id', sql`${hasTitle} and ${isUpcomingFor(ctx)}`);
  const { rows } = await sql<{ id: string }>`
    with sample as (
      select id, series_id, start_at from events
      where ${hasNameWords('title', searchText)} and ${isUpcomingFor(ctx)}
      limit ${sql.lit(MAX_DISTANT_MATCH_COUNT)}
    )
    select id, start_at from sample where series_id is null
    union all
    select next_date.id, next_date.start_at
    from (select distinct series_id as id from sample) as series, lateral ${nextDate} as next_date
    order by start_at, id
    limit ${sql.lit(MAX_RESULT_COUNT)}
  `.execute(ctx.db);
  return rows.map((row) => row.id);
}

/** For a common word, the index of titles is slow and the soonest events suffice. Otherwise null. */
async function findFullListAmongSoonest(
  ctx: ReadContext,
  isMatch: EventCondition,
  scannedCount: number,
): Promise<string[] | null> {
  const dates = await listSoonestMatches(ctx, {
    isMatch: sql`${isMatch} and ${isUpcomingFor(ctx)}`,
    scannedCount,
    maxMatchCount: 2 * MAX_RESULT_COUNT,
  });
  const nextDates = uniqBy(dates, (date) => date.seriesId ?? date.id);
  return nextDates.length < MAX_RESULT_COUNT ? null : nextDates.map((date) => date.id);
}

/** Soonest first, with a series as its next date. */
async function listNextDateIds(ctx: ReadContext, isMatch: EventCondition): Promise<string[]> {
  const seriesOrEventId = sql`coalesce(series_id, id)`;
  const nextDates = ctx.db
    .selectFrom('events')
    .where(isMatch)
    .where(isUpcomingFor(ctx))
    .select(['id', 'startAt'])
    .distinctOn(seriesOrEventId)
    .orderBy(seriesOrEventId)
    .orderBy('startAt');
  const rows = await ctx.db
    .selectFrom(nextDates.as('nextDates'))
    .select('id')
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(MAX_RESULT_COUNT))
    .execute();
  return rows.map((row) => row.id);
}
