import type { Registration, RegistrationState } from '@turnout/domain/events/registration.ts';
import { sql, type RawBuilder } from 'kysely';
import type { ReadContext, SystemContext } from '../../core/context.ts';
import { isAnyOf, type Operand } from '../../db/expressions.ts';

export const NO_REGISTRATION: Registration = {
  status: 'none',
  waitlistPosition: null,
  checkedIn: false,
  isNoShow: false,
  drawPriority: null,
};

/** Counts the registrations of the row named `events` in the enclosing query. */
export function countRegistrations(status: 'going' | 'waitlist' | 'entered'): RawBuilder<number> {
  return sql`(select count(*) from registrations where event_id = events.id and status = ${sql.lit(status)})`;
}

/**
 * A JSON array of these users' registrations for the row named `events`. The waitlist is numbered
 * once for all of them, so the cost is linear in its length however many users are asked for.
 */
export function selectRegistrations(
  userIds: Operand<string[]>,
): RawBuilder<(Registration & { userId: string })[]> {
  return sql`(
    select coalesce(json_agg(registration), '[]')
    from (
      select user_id, status, checked_in, is_no_show, draw_priority, null as waitlist_position
      from registrations
      where event_id = events.id and status <> 'waitlist' and ${isAnyOf('userId', userIds)}
      union all
      select user_id, status, false, false, draw_priority, waitlist_position
      from (
        select user_id, status, draw_priority, row_number() over (order by queue_order) as waitlist_position
        from registrations
        where event_id = events.id and status = 'waitlist'
      ) as waitlist
      where ${isAnyOf('userId', userIds)}
    ) as registration ("userId", status, "checkedIn", "isNoShow", "drawPriority", "waitlistPosition")
  )`;
}

/** Loads the states of `userIds` in one query, and returns a lookup function over them. */
export async function loadRegistrationStates(
  ctx: SystemContext,
  eventId: string,
  userIds: string[],
): Promise<(userId: string) => RegistrationState> {
  const { registrations, ...counts } = await ctx.db
    .selectFrom('events')
    .select([
      countRegistrations('going').as('goingCount'),
      countRegistrations('waitlist').as('waitlistCount'),
      selectRegistrations(userIds).as('registrations'),
    ])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  const registrationsByUserId = new Map(registrations.map((row) => [row.userId, row]));
  return (userId) => ({ ...(registrationsByUserId.get(userId) ?? NO_REGISTRATION), ...counts });
}

export async function loadOwnRegistrationState(
  ctx: ReadContext,
  eventId: string,
): Promise<RegistrationState> {
  const getState = await loadRegistrationStates(ctx, eventId, [ctx.userId]);
  return getState(ctx.userId);
}
