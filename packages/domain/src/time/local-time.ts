import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An instant together with the UTC offset at which it is shown. Needs no time zone data. */
export interface OffsetTime {
  instant: Date | string;
  offsetMinutes: number;
}

/** The wall-clock time as `yyyy-MM-ddTHH:mm`. */
export function toLocalDateTime({ instant, offsetMinutes }: OffsetTime): string {
  const wallClockMs = new Date(instant).getTime() + offsetMinutes * millisecondsInMinute;
  return new Date(wallClockMs).toISOString().slice(0, 'yyyy-MM-ddTHH:mm'.length);
}

/** Formats the calendar date with a date-fns `pattern`. The default gives "Sat 9 Jan". */
export function formatLocalDate(time: OffsetTime, pattern = 'EEE d MMM'): string {
  return format(parseISO(toLocalDate(time)), pattern);
}

/** "9:00" or "18:30". */
export function formatLocalTime(time: OffsetTime): string {
  return toLocalDateTime(time).slice(-'HH:mm'.length).replace(/^0/, '');
}

/** The difference between two calendar dates. It is negative when `to` is the earlier one. */
export function countLocalDaysBetween(from: OffsetTime, to: OffsetTime): number {
  return (Date.parse(toLocalDate(to)) - Date.parse(toLocalDate(from))) / millisecondsInDay;
}

function toLocalDate(time: OffsetTime): string {
  return toLocalDateTime(time).slice(0, 'yyyy-MM-dd'.length);
}
