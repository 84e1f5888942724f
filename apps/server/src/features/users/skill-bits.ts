import { ACTIVITIES, type Activity } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { SKILLS } from '@turnout/domain/interests/skill.ts';

// `match_profiles.skill_bits` has two bits for each activity: 0 for no interest, or the skill's
// index plus 1. A bigint holds 31 activities.

/** `other` comes first, so that an activity added just before it in `ACTIVITIES` moves no bits. */
const STORAGE_ORDER = ['other', ...ACTIVITIES.filter((activity) => activity !== 'other')];

export function encodeSkillBits(interests: readonly Interest[]): bigint {
  return interests.reduce(
    (bits, { activity, skill }) =>
      bits | (BigInt(SKILLS.indexOf(skill) + 1) << getBitOffset(activity)),
    0n,
  );
}

/** The low bit of each activity's pair, as in `match_profiles.activity_bits`. */
export function encodeActivityBits(activities: readonly Activity[]): bigint {
  return activities.reduce((bits, activity) => bits | (1n << getBitOffset(activity)), 0n);
}

function getBitOffset(activity: Activity): bigint {
  return BigInt(2 * STORAGE_ORDER.indexOf(activity));
}
