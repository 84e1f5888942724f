import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { LRUCache } from 'lru-cache';

const MAX_OFFSET_COUNT = 10_000;

const offsetsByKey = new LRUCache<string, number>({ max: MAX_OFFSET_COUNT });

/** `getOffsetMinutes` formats a date with `Intl`, which a page of events would do 40 times. */
export function getCachedOffsetMinutes(instant: string, timeZone: string): number {
  const key = `${timeZone} ${instant}`;
  let offsetMinutes = offsetsByKey.get(key);
  if (offsetMinutes === undefined) {
    offsetMinutes = getOffsetMinutes(new Date(instant), timeZone);
    offsetsByKey.set(key, offsetMinutes);
  }
  return offsetMinutes;
}
