import { DEFAULT_DISTANCE_KM, type FeedFilters } from '@turnout/domain/feed/feed.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { canSeeEvent, selectInvitedEventIds } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { selectCosine, toCosine } from '../../db/distance.ts';

// Each expression here reads the row named `events` in the enclosing query. Enum values are
// literals so that a prepared statement can use the partial indexes.

export function getRadiusM({ distanceKm = DEFAULT_DISTANCE_KM }: FeedFilters): number {
  return distanceKm * 1000;
}

export function isWithinDistance({ origin }: ReadContext, distanceM: number): RawBuilder<SqlBool> {
  return origin ? sql`(${selectCosine('events', origin)} >= ${toCosine(distanceM)})` : sql`false`;
}

/** Null for an event with no community. */
export function isOfOwnCommunity({ userId }: ReadContext): RawBuilder<SqlBool> {
  return sql`(
    events.community_id = any(array(select community_id from memberships where user_id = ${userId}))
  )`;
}

/** The user is in the event's community, hosts it or is invited. Each operand has an index. */
export function isPersonalEvent(ctx: ReadContext): RawBuilder<SqlBool> {
  return sql`(
    ${isOfOwnCommunity(ctx)}
    or events.host_id = ${ctx.userId}
    or events.id = any(array${selectInvitedEventIds(ctx.userId)})
  )`;
}

/** Every rule for one date except `isInRange`. An event in progress still counts. */
export function isEligible(
  ctx: ReadContext,
  { activity, from, to }: FeedFilters,
): RawBuilder<SqlBool> {
  const conditions = [
    sql`events.status = 'published' and events.end_at > ${hideFromPlanner(ctx.now, 'timestamptz')}`,
  ];
  if (activity) conditions.push(sql`events.activity = ${hideFromPlanner(activity, 'text')}`);
  if (from)
    conditions.push(sql`events.start_at >= ${hideFromPlanner(new Date(from), 'timestamptz')}`);
  if (to) conditions.push(sql`events.start_at < ${hideFromPlanner(new Date(to), 'timestamptz')}`);
  return sql`(${sql.join(conditions, sql` and `)} and ${canSeeEvent(ctx.userId)})`;
}

/** The radius applies to personal events only when the user chose it. */
export function isInRange(ctx: ReadContext, filters: FeedFilters): RawBuilder<SqlBool> {
  const isWithinRadius = isWithinDistance(ctx, getRadiusM(filters));
  return filters.distanceKm === undefined
    ? sql`((${isWithinRadius} and events.visibility = 'public') or ${isPersonalEvent(ctx)})`
    : sql`(${isWithinRadius} and (events.visibility = 'public' or ${isPersonalEvent(ctx)}))`;
}

/** False for a date of a series that has an earlier date in the same feed. */
export function isFirstMatchingDate(ctx: ReadContext, filters: FeedFilters): RawBuilder<SqlBool> {
  // The inner `events` shadows the outer one, so `later` passes the outer row in.
  return sql`(
    events.series_id is null
    or not exists (
      select
      from (select events.series_id, events.start_at, events.id) as later
      join events on events.series_id = later.series_id
      where (events.start_at, events.id) < (later.start_at, later.id)
        and ${isEligible(ctx, filters)}
        and ${isInRange(ctx, filters)}
    )
  )`;
}

/**
 * PostgreSQL plans a prepared statement again on each execution if its parameters' values lower the
 * estimated cost, and planning this query takes longer than running it. A subquery hides the value.
 */
export function hideFromPlanner<Value>(
  value: Value,
  type: 'timestamptz' | 'text' | 'uuid',
): RawBuilder<Value> {
  return sql`(select ${value}::${sql.raw(type)})`;
}
