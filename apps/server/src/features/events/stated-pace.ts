import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { getPacedType, NO_STATED_PACE, type StatedPace } from '@turnout/domain/pace/pace.ts';

/** One pace alone stands for both ends of the range. An activity that has no pace states nothing. */
export function resolveStatedPace(
  fields: Partial<StatedPace> & { activity: Activity },
): StatedPace {
  if (!getPacedType(fields.activity)) return NO_STATED_PACE;
  const fastPaceSecPerKm = fields.fastPaceSecPerKm ?? fields.slowPaceSecPerKm ?? null;
  const slowPaceSecPerKm = fields.slowPaceSecPerKm ?? fastPaceSecPerKm;
  if (fastPaceSecPerKm && slowPaceSecPerKm && fastPaceSecPerKm > slowPaceSecPerKm) {
    throw createFieldError('fastPaceSecPerKm', "The fastest pace can't be slower than the slowest");
  }
  return { plannedDistanceM: fields.plannedDistanceM ?? null, fastPaceSecPerKm, slowPaceSecPerKm };
}
