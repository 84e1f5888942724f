import {
  formatActivityDistance,
  formatDuration,
  formatPace,
  formatSpeed,
} from '@turnout/domain/activities/format.ts';
import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { Measures } from '@turnout/domain/activities/route.ts';
import type { Units } from '@turnout/domain/users/user.ts';

/** A ride's speed, or any other type's pace. Null with no distance. */
export function formatRate(type: MovementType, measures: Measures, units: Units): string | null {
  return type === 'ride' ? formatSpeed(measures, units) : formatPace(measures, units);
}

/** The figures for a row or a post. An activity with no distance has its time alone. */
export function listCompactFigures(
  { type, ...measures }: Measures & { type: MovementType },
  units: Units,
): { label: string; value: string }[] {
  const time = { label: 'Time', value: formatDuration(measures.durationSec) };
  const rate = formatRate(type, measures, units);
  if (rate === null) return [time];
  return [
    { label: 'Distance', value: formatActivityDistance(measures.distanceM, units) },
    time,
    { label: type === 'ride' ? 'Speed' : 'Pace', value: rate },
  ];
}
