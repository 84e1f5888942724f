import { z } from 'zod';
import type { MovementType } from '../activities/movement-type.ts';
import type { Activity } from '../interests/activity.ts';

/** 80 km/h. */
const MIN_PACE_SEC_PER_KM = 45;
/** 1 km/h. */
const MAX_PACE_SEC_PER_KM = 3600;
/** A pace that is outside a range by less than this fraction still counts as inside it. */
const PACE_TOLERANCE = 0.05;

export type PacedType = Exclude<MovementType, 'other'>;

const PACED_TYPES: Partial<Record<Activity, PacedType>> = {
  run: 'run',
  walk: 'walk',
  hiking: 'walk',
  cycling: 'ride',
};

/** The type under which an event of this `activity` is recorded, or null if it has no pace. */
export function getPacedType(activity: Activity): PacedType | null {
  return PACED_TYPES[activity] ?? null;
}

const paceSchema = z
  .number('Enter a pace like 6:30, or a speed like 24 for a ride')
  .min(MIN_PACE_SEC_PER_KM, "That's faster than 80 km/h (50 mph)")
  .max(MAX_PACE_SEC_PER_KM, "That's slower than 1 km/h (0.6 mph)");

/** What a host states about an event. The two paces are both set or both null. */
export const statedPaceSchema = z.object({
  plannedDistanceM: z
    .number('Enter the distance as a number')
    .min(100, 'Distance must be at least 0.1 km')
    .max(1_000_000, 'Distance can be at most 1,000 km (621 mi)')
    .nullable(),
  fastPaceSecPerKm: paceSchema.nullable(),
  slowPaceSecPerKm: paceSchema.nullable(),
});
export type StatedPace = z.infer<typeof statedPaceSchema>;

export const NO_STATED_PACE: StatedPace = {
  plannedDistanceM: null,
  fastPaceSecPerKm: null,
  slowPaceSecPerKm: null,
};

export const eventPaceSchema = z.object({
  /** The series' rounded median. Null until enough people have linked a recording. */
  keptPaceSecPerKm: z.number().nullable(),
  /** The median of the reader's recent activities of the event's type. Null with none. */
  ownPaceSecPerKm: z.number().nullable(),
  ownLongestDistanceM: z.number().nullable(),
});
export type EventPace = z.infer<typeof eventPaceSchema>;

export const NO_EVENT_PACE: EventPace = {
  keptPaceSecPerKm: null,
  ownPaceSecPerKm: null,
  ownLongestDistanceM: null,
};

export interface GroupPace {
  source: 'kept' | 'stated';
  fastSecPerKm: number;
  slowSecPerKm: number;
}

/** The kept pace takes precedence over the stated one. */
export function getGroupPace(
  { fastPaceSecPerKm, slowPaceSecPerKm }: StatedPace,
  { keptPaceSecPerKm }: EventPace,
): GroupPace | null {
  if (keptPaceSecPerKm !== null) {
    return { source: 'kept', fastSecPerKm: keptPaceSecPerKm, slowSecPerKm: keptPaceSecPerKm };
  }
  if (fastPaceSecPerKm === null || slowPaceSecPerKm === null) return null;
  return { source: 'stated', fastSecPerKm: fastPaceSecPerKm, slowSecPerKm: slowPaceSecPerKm };
}

export type PaceComparison = 'faster' | 'similar' | 'slower';

/** How the group's pace compares with `ownPaceSecPerKm`. */
export function compareGroupPace(group: GroupPace, ownPaceSecPerKm: number): PaceComparison {
  if (ownPaceSecPerKm > group.slowSecPerKm * (1 + PACE_TOLERANCE)) return 'faster';
  return ownPaceSecPerKm < group.fastSecPerKm * (1 - PACE_TOLERANCE) ? 'slower' : 'similar';
}
