import { secondsInHour } from 'date-fns/constants';
import { DISTANCE_UNITS } from '../units/distance.ts';
import type { Units } from '../users/user.ts';
import type { Measures } from './route.ts';

const METRES_PER_FOOT = 0.3048;

/** "4:05", or "1:04:05" from an hour up. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / secondsInHour);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** A distance travelled, such as "5.02 km". */
export function formatActivityDistance(distanceM: number, units: Units): string {
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  return `${(distanceM / lengthM).toFixed(2)} ${symbol}`;
}

/** "1,204 m" or "3,950 ft". */
export function formatElevation(elevationM: number, units: Units): string {
  const [value, symbol] =
    units === 'metric' ? [elevationM, 'm'] : [elevationM / METRES_PER_FOOT, 'ft'];
  // Adding 0 turns -0 into 0.
  return `${(Math.round(value) + 0).toLocaleString('en')} ${symbol}`;
}

/** "6:00 /km", or null with no distance or no time. */
export function formatPace({ distanceM, durationSec }: Measures, units: Units): string | null {
  if (distanceM === 0 || durationSec === 0) return null;
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  return `${formatDuration(durationSec / (distanceM / lengthM))} /${symbol}`;
}

/** "24.3 km/h" or "15.1 mph", or null with no distance or no time. */
export function formatSpeed({ distanceM, durationSec }: Measures, units: Units): string | null {
  if (distanceM === 0 || durationSec === 0) return null;
  const speed = distanceM / DISTANCE_UNITS[units].lengthM / (durationSec / secondsInHour);
  return `${speed.toFixed(1)} ${DISTANCE_UNITS[units].speedSymbol}`;
}
