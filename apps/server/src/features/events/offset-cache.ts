import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

const MAX_DAY_COUNT = 1000;

/** A zone's offset at the start of each UTC day, by days since the epoch. */
const getDailyOffsets = memoize(
  (timeZone: string) =>
    new LRUCache<number, number>({
      max: MAX_DAY_COUNT,
      memoMethod: (day) => getOffsetMinutes(new Date(day * millisecondsInDay), timeZone),
    }),
);

/** `getOffsetMinutes` formats a date with `Intl`, which a page of events would do 40 times. */
export function getCachedOffsetMinutes(instant: string, timeZone: string): number {
  const offsets = getDailyOffsets(timeZone);
  const day = Math.floor(Date.parse(instant) / millisecondsInDay);
  const offsetMinutes = offsets.memo(day);
  const hasClockChange = offsetMinutes !== offsets.memo(day + 1);
  return hasClockChange ? getOffsetMinutes(new Date(instant), timeZone) : offsetMinutes;
}
