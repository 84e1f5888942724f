import type { FeedFilters } from '@turnout/domain/feed/feed.ts';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export type DateChoice = 'today' | 'tomorrow' | 'weekend' | 'this-week' | 'next-week';

/** Whole days in the device's time zone, so the range and its cache key hold until midnight. */
export function getDateRange(choice: DateChoice, now: Date): Pick<FeedFilters, 'from' | 'to'> {
  const today = startOfDay(now);
  const monday = startOfISOWeek(now);
  const { from, to } = {
    today: { from: today, to: addDays(today, 1) },
    tomorrow: { from: addDays(today, 1), to: addDays(today, 2) },
    weekend: { from: addDays(monday, 5), to: addDays(monday, 7) },
    'this-week': { from: monday, to: addDays(monday, 7) },
    'next-week': { from: addDays(monday, 7), to: addDays(monday, 14) },
  }[choice];
  // A range that has begun has no lower bound, which keeps the events that are in progress.
  return { from: from > now ? from.toISOString() : undefined, to: to.toISOString() };
}
