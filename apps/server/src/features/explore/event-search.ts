import type { EventView } from '@turnout/domain/events/event.ts';
import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import { MAX_DISTANCE_KM } from '@turnout/domain/geo/distance-filter.ts';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf, preventIndexUse } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadEventViews } from '../events/view.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { hasNameWords } from '../places/word-prefixes.ts';
import { findSoonestIds } from './soonest.ts';

const MAX_RESULT_COUNT = 30;
/** Bounds the work for a common word, which matches events all over the world. */
const MAX_DISTANT_MATCH_COUNT = 200;
const MAX_SOONEST_COUNT = 200;
const WORD_CHARACTER = /[\p{Letter}\p{Number}]/u;

type EventQuery = SelectQueryBuilder<DB, 'events', object>;

/** Upcoming events by title: the nearby ones and then the others, each soonest first. */
export async function searchEvents(ctx: ReadContext, searchText: string): Promise<EventView[]> {
  if (!WORD_CHARACTER.test(searchText)) return [];
  const hasTitle = hasNameWords('title', searchText);
  const eventIds = await listNearbyIds(ctx, hasTitle);
  if (eventIds.length < MAX_RESULT_COUNT) {
    eventIds.push(...(await listDistantIds(ctx, selectUpcomingEvents(ctx).where(hasTitle))));
  }
  return loadEventViews(ctx, uniq(eventIds).slice(0, MAX_RESULT_COUNT));
}

function selectUpcomingEvents(ctx: ReadContext): EventQuery {
  // A literal status lets a prepared statement use the partial indexes.
  return selectVisibleEvents(ctx)
    .where('status', '=', sql.lit('published'))
    .where(preventIndexUse(sql`end_at > ${ctx.now}`));
}

/**
 * Testing a title without its index is slow, and the planner cannot estimate how many events an
 * area has. So this chooses the index: the area's if it is sparse, and otherwise the title's, unless
 * the words are so common that the soonest events fill the list.
 */
async function listNearbyIds(ctx: ReadContext, hasTitle: RawBuilder<SqlBool>): Promise<string[]> {
  if (!ctx.origin) return [];
  const bounds = createBoundsAround(ctx.origin, MAX_DISTANCE_KM * 1000);
  const listIds = (indexed: RawBuilder<SqlBool>, filter: RawBuilder<SqlBool>): Promise<string[]> =>
    listNextDateIds(ctx, selectUpcomingEvents(ctx).where(indexed).where(preventIndexUse(filter)));

  const soonestIds = await findSoonestIds(ctx, { bounds, maxCount: MAX_SOONEST_COUNT });
  if (!soonestIds) return listIds(isRowInBounds(bounds), hasTitle);
  const eventIds = await listIds(isAnyOf('id', soonestIds), hasTitle);
  return eventIds.length === MAX_RESULT_COUNT ? eventIds : listIds(hasTitle, isRowInBounds(bounds));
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
