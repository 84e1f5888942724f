import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { canSeeEvent } from '../../access/events.ts';
import type { UserIdOperand } from '../../access/users.ts';
import { hideFromPlanner, preventIndexUse, type Operand } from '../../db/expressions.ts';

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
 * True for each candidate that is a match, unless an earlier date of its series is a match too.
 * Only `isCandidate` chooses an index, and each series is looked up once.
 */
export function isFirstMatch(isCandidate: EventCondition, isMatch: EventCondition): EventCondition {
  const firstDateIds = sql`(
    select first_date.id
    from (select distinct series_id from events where ${isCandidate} and status = 'published') as series
    cross join lateral ${selectFirstDate('series.seriesId', isMatch)} as first_date
  )`;
  return sql`(
    ${isCandidate} and ${isMatch} and (events.series_id is null or events.id in ${firstDateIds})
  )`;
}

/** A subquery of the earliest matching date of the series in `seriesIdColumn`. */
export function selectFirstDate(
  seriesIdColumn: string,
  isMatch: EventCondition,
): RawBuilder<unknown> {
  return sql`(
    select id, lat, lon, end_at from events
    where events.series_id = ${sql.ref(seriesIdColumn)} and ${isMatch}
    order by start_at, id
    limit 1
  )`;
}
