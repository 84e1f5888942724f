import { ACTIVITIES, ACTIVITY_LABELS, type Activity } from '../interests/activity.ts';
import { formatQuantity } from '../units/count.ts';

const MAX_NAMED_ACTIVITY_COUNT = 2;
const MAX_PART_COUNT = 2;

/** An activity with no entry reads "do yoga". */
const VERB_PHRASES: Partial<Record<Activity, string>> = {
  run: 'run',
  walk: 'walk',
  cycling: 'cycle',
  hiking: 'hike',
  football: 'play football',
  pickleball: 'play pickleball',
  tennis: 'play tennis',
  fitness: 'work out',
  wellness: 'practise wellness',
  workshop: 'go to workshops',
  gathering: 'go to gatherings',
  other: 'try other activities',
};

interface MatchFacts {
  /** The other user's activities, which stand in when nothing is shared. */
  activities: Activity[];
  sharedActivities: Activity[];
  sharedCommunityCount: number;
  sharedEventCount: number;
  sharedGoalCount: number;
}

/** Says why a user is suggested. Distance is no input: even "nearby" would help to locate them. */
export function formatMatchReason(facts: MatchFacts): string {
  const parts = [
    facts.sharedActivities.length > 0 ? `Both ${formatActivities(facts.sharedActivities)}` : null,
    formatSharedCount(facts.sharedCommunityCount, 'community', 'communities'),
    formatSharedCount(facts.sharedEventCount, 'event'),
    formatSharedCount(facts.sharedGoalCount, 'goal'),
  ].filter((part) => part !== null);
  if (parts.length > 0) return parts.slice(0, MAX_PART_COUNT).join(' · ');
  if (facts.activities.length > 0) return `Likes to ${formatActivities(facts.activities)}`;
  return 'Turnout member';
}

function formatActivities(activities: Activity[]): string {
  const phrases = ACTIVITIES.filter((activity) => activities.includes(activity)).map(
    (activity) => VERB_PHRASES[activity] ?? `do ${ACTIVITY_LABELS[activity].toLowerCase()}`,
  );
  if (phrases.length <= MAX_NAMED_ACTIVITY_COUNT) return phrases.join(' and ');
  return `${phrases.slice(0, MAX_NAMED_ACTIVITY_COUNT).join(', ')} and more`;
}

function formatSharedCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string | null {
  return count > 0 ? formatQuantity(count, `shared ${singular}`, `shared ${plural}`) : null;
}
