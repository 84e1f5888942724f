import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';
import { isRowInBounds } from '../places/geometry.ts';

/** The visible events in `bounds` that have not ended. A series appears as its first such date. */
export function selectEventsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
): SelectQueryBuilder<DB, 'events', object> {
  const upcomingEvents = selectVisibleEvents(ctx)
    // A literal lets a prepared statement use the partial index.
    .where('status', '=', sql.lit('published'))
    .where(preventIndexUse(sql`end_at > ${ctx.now}`));
  const firstDateId = upcomingEvents
    .select('id')
    .where('seriesId', '=', sql.ref<string>('series.id'))
    .where(preventIndexUse(isRowInBounds(bounds)))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(1));
  // The inner `events` shadows the outer one, so `series` passes the outer row's series id in.
  return upcomingEvents.where(isRowInBounds(bounds)).where(sql<SqlBool>`(
    events.series_id is null
    or events.id = (select ${firstDateId} from (select events.series_id as id) as series)
  )`);
}

/** The planner would intersect the selective index with a second one that is far slower to scan. */
function preventIndexUse(condition: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  return sql`(${condition}) is true`;
}
