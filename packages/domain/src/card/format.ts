import { formatLocalDate, formatLocalTime, type OffsetTime } from '../time/local-time.ts';

const LAST_MINUTE_OF_DAY = '23:59';

/** "31 Jan 2027", followed by the time when the offer ends before that day does. */
export function formatOfferEnd(end: OffsetTime): string {
  const date = formatLocalDate(end, 'd MMM yyyy');
  const time = formatLocalTime(end);
  return time === LAST_MINUTE_OF_DAY ? date : `${date}, ${time}`;
}

export function formatMemberSince(instant: Date | string): string {
  return `Member since ${formatLocalDate({ instant, offsetMinutes: 0 }, 'MMMM yyyy')}`;
}
