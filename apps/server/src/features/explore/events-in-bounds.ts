import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { isRowInBounds } from '../places/geometry.ts';

/** The visible events in `bounds` that have not ended. A series appears as its first such date. */
export function selectEventsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
): SelectQueryBuilder<DB, 'events', object> {
  const dates = selectVisibleEvents(ctx)
    // A literal lets a prepared statement use the partial index.
    .where('status', '=', sql.lit('published'))
    .where('endAt', '>', ctx.now);
  const firstDateId = dates
    .select('id')
    .where('seriesId', '=', sql.ref<string>('series.id'))
    // `is true` hides the spatial index, which the planner would scan again for each series.
    .where(sql<SqlBool>`${isRowInBounds(bounds)} is true`)
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(1));
  // The inner `events` shadows the outer one, so `series` passes the outer row's series id in.
  return dates.where(isRowInBounds(bounds)).where(sql<SqlBool>`(
    events.series_id is null
    or events.id = (select ${firstDateId} from (select events.series_id as id) as series)
  )`);
}
