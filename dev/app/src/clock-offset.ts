import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatDuration } from 'date-fns/formatDuration';

/** "Real time", or for example "1 day 2 hours ahead". */
export function formatClockOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'Real time';
  const days = Math.floor(offsetMs / millisecondsInDay);
  const hours = Math.ceil((offsetMs % millisecondsInDay) / millisecondsInHour);
  return `${formatDuration({ days, hours })} ahead`;
}
