import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';

interface SharedCounts {
  userId: string;
  communityCount: number;
  eventCount: number;
}

/**
 * A subquery of the users who share a community or an event with `userId`, optionally only among
 * `otherIds`. An event is shared when both are going, or went, and it was not cancelled.
 */
export function selectSharedCounts(userId: string, otherIds?: string[]): RawBuilder<SharedCounts> {
  const isIncluded = otherIds ? isAnyOf('theirs.userId', otherIds) : sql`true`;
  return sql`(
    select user_id, count(community_id)::integer as community_count, count(event_id)::integer as event_count
    from (
      select theirs.user_id, theirs.community_id, null as event_id
      from memberships as mine join memberships as theirs using (community_id)
      where mine.user_id = ${userId} and ${isIncluded}
      union all
      select theirs.user_id, null, theirs.event_id
      from registrations as mine
      join events on events.id = mine.event_id and events.status <> 'cancelled'
      join registrations as theirs on theirs.event_id = mine.event_id and theirs.status = 'going'
      where mine.user_id = ${userId} and mine.status = 'going' and ${isIncluded}
    ) as shared_rows
    group by user_id
  )`;
}
