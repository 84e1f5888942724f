import { DEFAULT_DISTANCE_KM, type FeedFilters } from '@turnout/domain/feed/feed.ts';
import { ACTIVITIES, type Activity } from '@turnout/domain/interests/activity.ts';
import { NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { mapValues } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import { canSeeEvent, selectInvitedEventIds } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { selectCosine, toCosine, toUnitVector, type UnitVector } from '../../db/distance.ts';
import { hideFromPlanner, isAnyOf, preventIndexUse } from '../../db/expressions.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import { selectInterestScores } from './score.ts';

/** What decides whether an event is in a user's feed. */
export interface FeedCriteria {
  userId: string;
  now: Date;
  origin: UnitVector | null;
  radiusCosine: number;
  isRadiusChosen: boolean;
  activities: readonly Activity[];
  /** An absent filter is an infinity, so that every feed shares a few prepared statements. */
  from: string;
  to: string;
}

/** `FeedCriteria` as the variables of a statement, with what is read once about the user. */
export interface Criteria extends Placeholders<FeedCriteria> {
  interestScores: RawBuilder<unknown>;
  ownCommunityIds: RawBuilder<string[]>;
  invitedEventIds: RawBuilder<string[]>;
}

export function toFeedCriteria(
  { userId, now, origin }: ReadContext,
  filters: FeedFilters,
): FeedCriteria {
  return {
    userId,
    now,
    origin: origin && toUnitVector(origin),
    radiusCosine: toCosine(getRadiusM(filters)),
    isRadiusChosen: filters.distanceKm !== undefined,
    activities: filters.activity ? [filters.activity] : ACTIVITIES,
    from: filters.from ?? '-infinity',
    to: filters.to ?? 'infinity',
  };
}

export function declareCriteria(
  input: Placeholders<FeedCriteria>,
  declareVariable: DeclareVariable,
): Criteria {
  const { origin } = input;
  const userId = hideFromPlanner(input.userId, 'uuid');
  return {
    userId: declareVariable(input.userId, 'uuid'),
    now: declareVariable(input.now, 'timestamptz'),
    origin: origin && mapValues(origin, (component) => declareVariable(component, 'float8')),
    radiusCosine: declareVariable(input.radiusCosine, 'float8'),
    isRadiusChosen: input.isRadiusChosen,
    activities: declareVariable(input.activities, 'text[]'),
    from: declareVariable(input.from, 'timestamptz'),
    to: declareVariable(input.to, 'timestamptz'),
    interestScores: declareVariable(selectInterestScores(userId), 'jsonb'),
    ownCommunityIds: declareVariable(sql`array${selectOwnCommunityIds(userId)}`, 'uuid[]'),
    invitedEventIds: declareVariable(sql`array${selectInvitedEventIds(userId)}`, 'uuid[]'),
  };
}

export function getRadiusM({ distanceKm = DEFAULT_DISTANCE_KM }: FeedFilters): number {
  return distanceKm * 1000;
}

// Each expression below reads the row named `events` in the enclosing query. Enum values are
// literals so that a prepared statement can use the partial indexes.

export function isWithinRadius(criteria: Criteria): RawBuilder<SqlBool> {
  return isWithinDistance(criteria, criteria.radiusCosine);
}

export function isNear(criteria: Criteria): RawBuilder<SqlBool> {
  return isWithinDistance(criteria, sql.lit(toCosine(NEAR_DISTANCE_M)));
}

/** `minCosine` is `toCosine` of the distance. */
function isWithinDistance(
  { origin }: Criteria,
  minCosine: RawBuilder<number>,
): RawBuilder<SqlBool> {
  return origin ? sql`(${selectCosine('events', origin)} >= ${minCosine})` : sql`false`;
}

/** Null for an event with no community. */
export function isOfOwnCommunity({ ownCommunityIds }: Criteria): RawBuilder<SqlBool> {
  return sql`(events.community_id = any(${ownCommunityIds}))`;
}

/** The user is in the event's community, hosts it or is invited. Each operand has an index. */
export function isPersonalEvent(criteria: Criteria): RawBuilder<SqlBool> {
  return sql`(
    ${isOfOwnCommunity(criteria)}
    or events.host_id = ${criteria.userId}
    or events.id = any(${criteria.invitedEventIds})
  )`;
}

export const IS_PUBLISHED = sql<SqlBool>`events.status = 'published'`;
export const IS_PUBLIC = sql<SqlBool>`events.visibility = 'public'`;

/** An event in progress still counts. */
export function hasNotEnded({ now }: Criteria): RawBuilder<SqlBool> {
  return sql`events.end_at > ${now}`;
}

export function isInDateRange({ from, to }: Criteria): RawBuilder<SqlBool> {
  return sql`(events.start_at >= ${from} and events.start_at < ${to})`;
}

/** Every rule and filter for one date. */
export function isEligible(criteria: Criteria): RawBuilder<SqlBool> {
  return sql`(
    ${IS_PUBLISHED}
    and ${hasNotEnded(criteria)}
    and ${preventIndexUse(isAnyOf('events.activity', criteria.activities))}
    and ${isInDateRange(criteria)}
    and ${isInRange(criteria)}
    and ${canSeeEvent(criteria.userId)}
  )`;
}

/** The radius applies to personal events only when the user chose it. */
function isInRange(criteria: Criteria): RawBuilder<SqlBool> {
  const isPersonal = isPersonalEvent(criteria);
  return criteria.isRadiusChosen
    ? sql`(${isWithinRadius(criteria)} and (${IS_PUBLIC} or ${isPersonal}))`
    : sql`((${isWithinRadius(criteria)} and ${IS_PUBLIC}) or ${isPersonal})`;
}

/** False for a date of a series that has an earlier date in the same feed. */
export function isFirstEligibleDate(criteria: Criteria): RawBuilder<SqlBool> {
  // The inner `events` shadows the outer one, so `later` passes the outer row in.
  return sql`(
    events.series_id is null
    or not exists (
      select
      from (select events.series_id, events.start_at, events.id) as later
      join events on events.series_id = later.series_id
      where (events.start_at, events.id) < (later.start_at, later.id)
        and ${isEligible(criteria)}
    )
  )`;
}
