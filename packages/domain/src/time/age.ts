import { minutesInDay, minutesInHour, daysInWeek } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** How long ago `instant` was: "now", "5m", "3h", "2d", and after a week its date. */
export function formatAge(instant: Date | string, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'now';
  if (minuteCount < minutesInHour) return `${minuteCount}m`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)}h`;
  if (minuteCount < minutesInDay * daysInWeek) return `${Math.floor(minuteCount / minutesInDay)}d`;
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}
