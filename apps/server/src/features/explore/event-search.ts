import type { EventView } from '@turnout/domain/events/event.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { uniq } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadEventViews } from '../events/view.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { hasNameWords } from '../places/word-prefixes.ts';

const MAX_RESULT_COUNT = 30;
/** Bounds the work for a common word, which matches events all over the world. */
const MAX_DISTANT_MATCH_COUNT = 200;
const WORD_CHARACTER = /[\p{Letter}\p{Number}]/u;

type EventQuery = SelectQueryBuilder<DB, 'events', object>;

/** Upcoming events by title: the nearby ones and then the others, each soonest first. */
export async function searchEvents(ctx: ReadContext, searchText: string): Promise<EventView[]> {
  if (!WORD_CHARACTER.test(searchText)) return [];
  const matches = selectVisibleEvents(ctx)
    // A literal lets a prepared statement use the partial indexes.
    .where('status', '=', sql.lit('published'))
    .where('endAt', '>', ctx.now)
    .where(hasNameWords('title', searchText));

  const eventIds = await listNearbyIds(ctx, matches);
  if (eventIds.length < MAX_RESULT_COUNT) eventIds.push(...(await listDistantIds(ctx, matches)));
  return loadEventViews(ctx, uniq(eventIds).slice(0, MAX_RESULT_COUNT));
}

async function listNearbyIds(ctx: ReadContext, matches: EventQuery): Promise<string[]> {
  if (!ctx.origin) return [];
  const bounds = createBoundsAround(ctx.origin, MAX_DISTANCE_KM * 1000);
  return listNextDateIds(ctx, matches.where(isRowInBounds(bounds)));
}

async function listDistantIds(ctx: ReadContext, matches: EventQuery): Promise<string[]> {
  const sample = await matches
    .select(['id', 'seriesId'])
    .limit(sql.lit(MAX_DISTANT_MATCH_COUNT))
    .execute();
  if (sample.length === 0) return [];
  // The sample can hold a later date of a series without its next one.
  const eventIds = sample.map((row) => row.id);
  const seriesIds = uniq(sample.flatMap((row) => row.seriesId ?? []));
  return listNextDateIds(
    ctx,
    matches.where((eb) => eb.or([isAnyOf('id', eventIds), isAnyOf('seriesId', seriesIds)])),
  );
}

/** Soonest first, with a series as its next date. */
async function listNextDateIds(ctx: ReadContext, events: EventQuery): Promise<string[]> {
  const seriesOrEventId = sql`coalesce(series_id, id)`;
  const nextDates = events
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
