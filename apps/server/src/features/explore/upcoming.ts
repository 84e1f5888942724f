import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { canSeeEvent } from '../../access/events.ts';
import type { UserIdOperand } from '../../access/users.ts';
import { hideFromPlanner, preventIndexUse, type Operand } from '../../db/expressions.ts';
import type { Events } from '../../db/tables.ts';

/** Reads the row named `events`. */
export type EventCondition = RawBuilder<SqlBool>;

export interface Reader {
  userId: UserIdOperand;
  now: Operand<Date>;
}

/** Planning the access rule for each user would take longer than evaluating it. */
export function hideReaderFromPlanner({ userId, now }: Reader): Reader {
  return { userId: hideFromPlanner(userId, 'uuid'), now: hideFromPlanner(now, 'timestamptz') };
}

/** The event is published, has not ended, and is visible to the reader. */
export function isUpcomingFor(reader: Reader): EventCondition {
  const { userId, now } = hideReaderFromPlanner(reader);
  // A literal status lets a prepared statement use the partial indexes.
  return sql`(
    events.status = 'published'
    and ${preventIndexUse(sql`events.end_at > ${now}`)}
    and ${canSeeEvent(userId)}
  )`;
}

/**
 * The candidates that are matches, with each series replaced by its first matching date, which need
 * not be a candidate. `isMatch` must offer the planner no index.
 */
export function selectFirstMatches(
  isCandidate: EventCondition,
  isMatch: EventCondition,
  extraColumns: ('lat' | 'lon' | 'startAt')[],
): RawBuilder<Events> {
  const columns = sql.join(['id', 'seriesId', ...extraColumns].map((column) => sql.ref(column)));
  return sql`(
    with candidates as (
      select ${columns} from events
      where ${isCandidate} and status = 'published' and ${preventIndexUse(sql`series_id is not null or ${isMatch}`)}
    )
    select ${columns} from candidates where series_id is null
    union all
    select ${columns}
    from (select distinct series_id as key from candidates) as series
    cross join lateral ${selectFirstDate('series.key', isMatch)} as first_date
  )`;
}

/** A subquery of the earliest matching date of the series in `seriesIdColumn`. */
export function selectFirstDate(
  seriesIdColumn: string,
  isMatch: EventCondition,
): RawBuilder<unknown> {
  return sql`(
    select id, series_id, lat, lon, start_at, end_at from events
    where events.series_id = ${sql.ref(seriesIdColumn)} and ${isMatch}
    order by start_at, id
    limit 1
  )`;
}
