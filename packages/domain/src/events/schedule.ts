import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { formatLocalDate, formatLocalTime, type OffsetTime } from '../time/local-time.ts';
import { getOffsetMinutes, resolveWallClock, toWallClock } from '../time/time-zone.ts';
import type { Recurrence } from './event-input.ts';

export interface Schedule {
  startAt: Date;
  endAt: Date;
  timeZone: string;
}

/** The schedules of a series' dates after the first. */
export function listRepeats(first: Schedule, { everyWeeks, count }: Recurrence): Schedule[] {
  return Array.from({ length: count - 1 }, (_value, index) =>
    shiftSchedule(first, (index + 1) * everyWeeks * daysInWeek),
  );
}

/** Keeps the wall-clock times. When a clock change moves the start forward, the end moves with it. */
export function shiftSchedule({ startAt, endAt, timeZone }: Schedule, dayCount: number): Schedule {
  const startWallClock = toWallClock(startAt, timeZone);
  const wallClockDurationMs = toWallClock(endAt, timeZone) - startWallClock;
  const shiftedStart = resolveWallClock(startWallClock + dayCount * millisecondsInDay, timeZone);
  const shiftedEnd = resolveWallClock(
    toWallClock(shiftedStart, timeZone) + wallClockDurationMs,
    timeZone,
  );
  return { startAt: shiftedStart, endAt: shiftedEnd, timeZone };
}

/** The difference between two start dates in local calendar days. */
export function countDaysBetweenStarts(from: Schedule, to: Schedule): number {
  const getDayIndex = ({ startAt, timeZone }: Schedule): number =>
    Math.floor(toWallClock(startAt, timeZone) / millisecondsInDay);
  return getDayIndex(to) - getDayIndex(from);
}

/** "Sat 9 Jan at 9:00", in the event's time zone. */
export function formatStart({ startAt, timeZone }: Schedule): string {
  return formatInstant(startAt, timeZone);
}

export function formatInstant(instant: Date, timeZone: string): string {
  return formatDateAndTime(toOffsetTime(instant, timeZone));
}

/** "Sat 9 Jan at 9:00 until 10:30". The end has a date when it differs from the start's. */
export function formatSchedule({ startAt, endAt, timeZone }: Schedule): string {
  const start = toOffsetTime(startAt, timeZone);
  const end = toOffsetTime(endAt, timeZone);
  const isSameDay = formatLocalDate(start) === formatLocalDate(end);
  return `${formatDateAndTime(start)} until ${isSameDay ? formatLocalTime(end) : formatDateAndTime(end)}`;
}

function formatDateAndTime(time: OffsetTime): string {
  return `${formatLocalDate(time)} at ${formatLocalTime(time)}`;
}

function toOffsetTime(instant: Date, timeZone: string): OffsetTime {
  return { instant, offsetMinutes: getOffsetMinutes(instant, timeZone) };
}
