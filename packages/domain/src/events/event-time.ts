import { daysInWeek } from 'date-fns/constants';
import {
  countLocalDaysBetween,
  formatLocalDate,
  formatLocalTime,
  type OffsetTime,
} from '../time/local-time.ts';
import type { EventView } from './event.ts';

type EventStart = Pick<EventView, 'startAt' | 'startOffsetMinutes'>;
type EventEnd = Pick<EventView, 'endAt' | 'endOffsetMinutes'>;

export function getStartTime(event: EventStart): OffsetTime {
  return { instant: event.startAt, offsetMinutes: event.startOffsetMinutes };
}

export function getEndTime(event: EventEnd): OffsetTime {
  return { instant: event.endAt, offsetMinutes: event.endOffsetMinutes };
}

/** "Today 9:00", "Tomorrow 9:00", "Sat 9:00" within a week, and otherwise "Sat 23 Jan, 9:00". */
export function formatShortStart(event: EventStart, now: Date): string {
  const start = getStartTime(event);
  const time = formatLocalTime(start);
  const dayCount = countLocalDaysBetween({ ...start, instant: now }, start);
  if (dayCount === 0) return `Today ${time}`;
  if (dayCount === 1) return `Tomorrow ${time}`;
  if (dayCount > 1 && dayCount < daysInWeek) return `${formatLocalDate(start, 'EEE')} ${time}`;
  return `${formatDate(start, 'EEE d MMM', now)}, ${time}`;
}

/** "Saturday 9 January". */
export function formatStartDate(event: EventStart, now: Date): string {
  return formatDate(getStartTime(event), 'EEEE d MMMM', now);
}

/** "9:00 – 10:30". The end has a date when it differs from the start's. */
export function formatTimeRange(event: EventStart & EventEnd, now: Date): string {
  const start = getStartTime(event);
  const end = getEndTime(event);
  const isSameDay = countLocalDaysBetween(start, end) === 0;
  const endDate = isSameDay ? '' : `${formatDate(end, 'EEE d MMM', now)}, `;
  return `${formatLocalTime(start)} – ${endDate}${formatLocalTime(end)}`;
}

/** Appends "(New York time)" unless the device's clock agrees with the event's at its start. */
export function appendTimeZone(text: string, event: EventStart & { timeZone: string }): string {
  const deviceOffsetMinutes = -new Date(event.startAt).getTimezoneOffset();
  if (deviceOffsetMinutes === event.startOffsetMinutes) return text;
  return `${text} (${formatTimeZone(event.timeZone)})`;
}

/** Converts `America/New_York` to "New York time". */
export function formatTimeZone(timeZone: string): string {
  // The `Etc` zones cover the sea, and the sign in their names is inverted.
  if (timeZone.startsWith('Etc/')) return 'local time';
  return `${timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
}

/** Appends the year when it is not the current one. */
function formatDate(time: OffsetTime, pattern: string, now: Date): string {
  const isCurrentYear =
    formatLocalDate(time, 'yyyy') === formatLocalDate({ ...time, instant: now }, 'yyyy');
  return formatLocalDate(time, isCurrentYear ? pattern : `${pattern} yyyy`);
}
