import { sumBy } from 'es-toolkit/math/sumBy';
import type { Activity } from '../interests/activity.ts';
import type { Interest } from '../interests/interest.ts';
import type { Level, Skill } from '../interests/skill.ts';

export const MATCH_WEIGHTS = { sharedActivity: 3, sameSkill: 2, near: 1, sharedCommunity: 1 };
/** The greatest distance that earns `MATCH_WEIGHTS.near`. */
export const NEAR_DISTANCE_M = 10_000;
export const MAX_SCORED_COMMUNITY_COUNT = 3;

/** An event, which has one activity, or another user, who has one for each interest. */
export interface MatchCandidate {
  activities: readonly { activity: Activity; level: Level }[];
  distanceM: number;
  sharedCommunityCount: number;
}

export function computeMatchScore(
  interests: readonly Interest[],
  { activities, distanceM, sharedCommunityCount }: MatchCandidate,
): number {
  const activityScore = sumBy(activities, ({ activity, level }) =>
    computeActivityScore(interests, activity, level),
  );
  const distanceScore = distanceM <= NEAR_DISTANCE_M ? MATCH_WEIGHTS.near : 0;
  const communityCount = Math.min(sharedCommunityCount, MAX_SCORED_COMMUNITY_COUNT);
  return activityScore + distanceScore + communityCount * MATCH_WEIGHTS.sharedCommunity;
}

/** The part of the match score that one activity contributes. */
function computeActivityScore(
  interests: readonly Interest[],
  activity: Activity,
  level: Level,
): number {
  const sharedInterest = interests.find((interest) => interest.activity === activity);
  return sharedInterest ? computeSharedActivityScore(sharedInterest.skill, level) : 0;
}

/** The score of an activity that the user has at `skill`. The level "all" matches any skill. */
export function computeSharedActivityScore(skill: Skill, level: Level): number {
  const isSameSkill = level === 'all' || level === skill;
  return MATCH_WEIGHTS.sharedActivity + (isSameSkill ? MATCH_WEIGHTS.sameSkill : 0);
}
