import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// Hermes lacks the time zone support that this module needs, so only the server imports it.
// A "wall-clock" number is a local date and time, encoded as milliseconds as if it were UTC.

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

/** Returns the IANA name in its canonical letter case, or null when `name` is not one. */
export function findTimeZone(name: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return UTC_OFFSET_SUFFIX.test(timeZone) ? null : timeZone;
  } catch {
    return null;
  }
}

export function getOffsetMinutes(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

export function toWallClock(instant: Date, timeZone: string): number {
  return instant.getTime() + getOffsetMinutes(instant, timeZone) * millisecondsInMinute;
}

/** A time that a clock change skips moves forward by the gap. One that occurs twice takes the first. */
export function resolveWallClock(wallClock: number, timeZone: string): Date {
  const applyOffsetAt = (referenceMs: number): Date =>
    new Date(wallClock - getOffsetMinutes(new Date(referenceMs), timeZone) * millisecondsInMinute);
  const isExact = (instant: Date): boolean => toWallClock(instant, timeZone) === wallClock;

  const withEarlierOffset = applyOffsetAt(wallClock - millisecondsInDay);
  const withLaterOffset = applyOffsetAt(wallClock + millisecondsInDay);
  return [withEarlierOffset, withLaterOffset].find(isExact) ?? withEarlierOffset;
}

/** Parses ISO 8601 text. Text with no UTC offset is read as a wall-clock time in `timeZone`. */
export function parseTimeInZone(text: string, timeZone: string): Date {
  if (UTC_OFFSET_SUFFIX.test(text)) return new Date(text);
  return resolveWallClock(Date.parse(`${text}Z`), timeZone);
}

/** The instant at which clocks in `toZone` read what clocks in `fromZone` read at `instant`. */
export function moveToTimeZone(instant: Date, fromZone: string, toZone: string): Date {
  return fromZone === toZone ? instant : resolveWallClock(toWallClock(instant, fromZone), toZone);
}
