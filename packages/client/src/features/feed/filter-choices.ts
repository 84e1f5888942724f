import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { getDateRange, type DateChoice } from './date-range.ts';

/** The value of each filter chip. Null means no filter. */
export interface FilterChoices {
  activity: Activity | null;
  date: DateChoice | null;
  distanceKm: number | null;
}

export const NO_FILTERS: FilterChoices = { activity: null, date: null, distanceKm: null };

export function hasFilters(choices: FilterChoices): boolean {
  return Object.values(choices).some((value) => value !== null);
}

/** With no date chosen the result is independent of `now`, so its cached feed opens on any day. */
export function toFeedFilters(
  { activity, date, distanceKm }: FilterChoices,
  now: Date,
): FeedFilters {
  return {
    activity: activity ?? undefined,
    distanceKm: distanceKm ?? undefined,
    ...(date && getDateRange(date, now)),
  };
}
