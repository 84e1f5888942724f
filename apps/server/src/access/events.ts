import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../core/context.ts';
import type { DB } from '../db/tables.ts';
import { selectHostedCommunityIds, selectOwnCommunityIds } from './communities.ts';
import {
  ANONYMOUS_USER_ID,
  isNotBlocked,
  selectBlockedIds,
  selectConnectedIds,
  type UserIdOperand,
} from './users.ts';

// Each condition here reads the row named `events` in the enclosing query.

const IS_VALID_INVITATION = sql`own.is_invited and own.status <> 'removed'`;

/** True for the event's own host and for every host of its community. */
export function canManageEvent(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`((
    events.host_id = ${userId} or events.community_id in ${selectHostedCommunityIds(userId)}
  ) is true)`;
}

/** `canManageEvent` in a form that selects rows by index. */
export function isHostedBy(userId: string): RawBuilder<SqlBool> {
  return sql`(
    events.host_id = ${userId} or events.community_id = any(array${selectHostedCommunityIds(userId)})
  )`;
}

/** A registered user keeps access after blocking the host, so that they can still leave. */
export function canSeeEvent(userId: UserIdOperand): RawBuilder<SqlBool> {
  const isRegistered = hasRegistration(userId, sql`own.status in ('going', 'waitlist', 'entered')`);
  const isInvited = hasRegistration(userId, IS_VALID_INVITATION);
  const isInAudience = sql`(
    events.visibility = 'public'
    or (events.visibility = 'members' and (events.community_id in ${selectOwnCommunityIds(userId)}) is true)
    or ${isInvited}
  )`;
  // PostgreSQL evaluates the operands in order, and the first holds for most rows.
  return sql`(
    (
      events.status <> 'draft'
      and ((${isInAudience} and ${isNotBlocked(userId, 'events.hostId')}) or ${isRegistered})
    )
    or ${canManageEvent(userId)}
  )`;
}

/**
 * True where `canSeeEvent` differs between `userId` and an anonymous user. It selects rows by index,
 * so it must name every relationship that `canSeeEvent` reads.
 */
export function hasPersonalEventVisibility(userId: UserIdOperand): RawBuilder<SqlBool> {
  return sql`(
    (
      events.host_id = ${userId}
      or events.host_id = any(array${selectBlockedIds(userId)})
      or events.community_id = any(array${selectOwnCommunityIds(userId)})
      or events.id = any(array(select event_id from registrations where user_id = ${userId}))
    )
    and ${canSeeEvent(userId)} <> ${canSeeEvent(ANONYMOUS_USER_ID)}
  )`;
}

/** Whether `userId` may see the row named `users` among the event's attendees. */
export function canSeeAttendee(userId: UserIdOperand): RawBuilder<SqlBool> {
  return sql`(
    ${isNotBlocked(userId, 'users.id')}
    and (
      users.is_discoverable
      or ${canManageEvent(userId)}
      or ${hasRegistration(userId, sql`own.status = 'going'`)}
      or users.id in ${selectConnectedIds(userId)}
    )
  )`;
}

function hasRegistration(
  userId: UserIdOperand,
  condition: RawBuilder<unknown>,
): RawBuilder<SqlBool> {
  return sql`exists (
    select from registrations as own
    where own.event_id = events.id and own.user_id = ${userId} and ${condition}
  )`;
}

/** A subquery of the events to which `userId` is invited. */
export function selectInvitedEventIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(
    select event_id from registrations as own where own.user_id = ${userId} and ${IS_VALID_INVITATION}
  )`;
}

/** The start of every read of events. */
export function selectVisibleEvents(ctx: ReadContext): SelectQueryBuilder<DB, 'events', object> {
  return ctx.db.selectFrom('events').where(canSeeEvent(ctx.userId));
}

/** The one response for an event that is missing and for one that the user may not see. */
export function createEventNotFoundError(): ApiError {
  return new ApiError('not-found', "This event isn't available");
}

export async function isEventVisible(ctx: ReadContext, eventId: string): Promise<boolean> {
  const event = await selectVisibleEvents(ctx)
    .select('id')
    .where('id', '=', eventId)
    .executeTakeFirst();
  return event !== undefined;
}

export async function assertEventVisible(ctx: ReadContext, eventId: string): Promise<void> {
  if (!(await isEventVisible(ctx, eventId))) throw createEventNotFoundError();
}
