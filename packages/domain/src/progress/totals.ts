import { sumBy } from 'es-toolkit/math/sumBy';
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
  return {
    activityCount: sumBy(totals, (total) => total.activityCount),
    durationSec: sumBy(totals, (total) => total.durationSec),
    distanceM: sumBy(totals, (total) => total.distanceM),
  };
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
