import { sql, type RawBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import type { UserIdOperand } from '../../access/users.ts';
import { preventIndexUse } from '../../db/expressions.ts';

/**
 * A subquery of (`user_id`, `event_id`) for each event that a user shares with `userId`. An event is
 * shared when both are going, or went, and it was not cancelled.
 */
export function selectSharedEvents(userId: UserIdOperand): RawBuilder<unknown> {
  return sql`(
    select theirs.user_id, theirs.event_id
    from registrations as mine
    join events on events.id = mine.event_id and events.status <> 'cancelled'
    join registrations as theirs on theirs.event_id = mine.event_id and theirs.status = 'going'
    where mine.user_id = ${userId} and mine.status = 'going'
  )`;
}

/** How many events `userId` shares with the user in `column`. */
export function countSharedEvents(userId: UserIdOperand, column: string): RawBuilder<number> {
  return sql`(
    select count(*) from ${selectSharedEvents(userId)} as shared_events where user_id = ${sql.ref(column)}
  )`;
}

/** How many communities `userId` shares with the user in `column`. */
export function countSharedCommunities(userId: UserIdOperand, column: string): RawBuilder<number> {
  const isShared = preventIndexUse(sql`community_id in ${selectOwnCommunityIds(userId)}`);
  return sql`(select count(*) from memberships where user_id = ${sql.ref(column)} and ${isShared})`;
}
