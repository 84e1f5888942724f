import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { ACTIVITIES, type Activity } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { LEVELS, type Level } from '@turnout/domain/interests/skill.ts';
import { computeMatchScore, NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { addHours } from 'date-fns/addHours';
import { toCosine } from '../../db/distance.ts';
import { getRadiusM } from './conditions.ts';
import { listCellsAround } from './grid.ts';

/** Greater than any cosine, so the innermost band includes the origin itself. */
const UNBOUNDED_COSINE = 2;
const WINDOW_END_HOURS = [24, 7 * 24];

/** The events that share one score: a set of (activity, level) pairs in one distance band. */
interface Tier {
  score: number;
  /** `activities[i]` and `levels[i]` form one pair. */
  activities: Activity[];
  levels: Level[];
  cells: number[];
  /** The band is `minCosine <= cosine < maxCosine`. */
  minCosine: number;
  maxCosine: number;
}

/** A tier's events with `minStartAt <= startAt < maxStartAt`. */
interface TierScan extends Tier {
  minStartAt: Date | '-infinity';
  maxStartAt: Date | 'infinity';
}

/** Partitions the events in range that are not of the user's communities, best score first. */
export function listTiers(
  origin: Coordinates,
  interests: Interest[],
  filters: FeedFilters,
): Tier[] {
  const activities = filters.activity ? [filters.activity] : ACTIVITIES;
  const allPairs = activities.flatMap((activity) => LEVELS.map((level) => ({ activity, level })));

  const tiers = listBands(getRadiusM(filters)).flatMap(({ outerRadiusM, maxCosine }) => {
    const cells = listCellsAround(origin, outerRadiusM);
    const pairsByScore = Map.groupBy(allPairs, (pair) =>
      computeMatchScore(interests, {
        activities: [pair],
        distanceM: outerRadiusM,
        sharedCommunityCount: 0,
      }),
    );
    return [...pairsByScore].map(([score, pairs]) => ({
      score,
      activities: pairs.map((pair) => pair.activity),
      levels: pairs.map((pair) => pair.level),
      cells,
      minCosine: toCosine(outerRadiusM),
      maxCosine,
    }));
  });
  return tiers.sort((left, right) => right.score - left.score);
}

function listBands(radiusM: number): { outerRadiusM: number; maxCosine: number }[] {
  if (radiusM <= NEAR_DISTANCE_M) return [{ outerRadiusM: radiusM, maxCosine: UNBOUNDED_COSINE }];
  return [
    { outerRadiusM: NEAR_DISTANCE_M, maxCosine: UNBOUNDED_COSINE },
    { outerRadiusM: radiusM, maxCosine: toCosine(NEAR_DISTANCE_M) },
  ];
}

/**
 * What remains of `tiers` after the cursor, in rank order. The first tier is split into windows of
 * start time: in a dense area one day fills the page, and no cell is then scanned beyond that day.
 */
export function listTierScans(
  tiers: Tier[],
  after: { score: number; startAt: Date } | null,
  rangeStart: Date | string,
): TierScan[] {
  const remainingTiers = tiers.filter((tier) => after === null || tier.score <= after.score);
  return remainingTiers.flatMap((tier, tierIndex) => {
    const resumeAt = tier.score === after?.score ? after.startAt : null;
    const splitTimes =
      tierIndex === 0
        ? WINDOW_END_HOURS.map((hours) => addHours(resumeAt ?? rangeStart, hours))
        : [];
    return [resumeAt, ...splitTimes].map((windowStart, windowIndex) => ({
      ...tier,
      minStartAt: windowStart ?? '-infinity',
      maxStartAt: splitTimes[windowIndex] ?? 'infinity',
    }));
  });
}
