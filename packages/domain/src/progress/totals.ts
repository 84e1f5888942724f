import { z } from 'zod';
import { DISTANCE_UNITS } from '../units/distance.ts';
import type { Units } from '../users/user.ts';
import { movementTypeSchema } from '../validation/choices.ts';

/** The totals of one movement type in one period. */
export const activityTotalSchema = z.object({
  /** Period `i` runs from boundary `i` up to, but not including, boundary `i + 1`. */
  periodIndex: z.number(),
  type: movementTypeSchema,
  activityCount: z.number(),
  durationSec: z.number(),
  distanceM: z.number(),
});
export type ActivityTotal = z.infer<typeof activityTotalSchema>;

export function sumTotals(totals: ActivityTotal[]): Omit<ActivityTotal, 'periodIndex' | 'type'> {
  const sum = { activityCount: 0, durationSec: 0, distanceM: 0 };
  for (const total of totals) {
    sum.activityCount += total.activityCount;
    sum.durationSec += total.durationSec;
    sum.distanceM += total.distanceM;
  }
  return sum;
}

/** "45m", or "3h 20m" from an hour up. */
export function formatTotalDuration(durationSec: number): string {
  const minutes = Math.round(durationSec / 60);
  return minutes < 60 ? `${minutes}m` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}

/** "42.2 km". */
export function formatTotalDistance(distanceM: number, units: Units): string {
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  return `${(distanceM / lengthM).toFixed(1)} ${symbol}`;
}
