import { z } from 'zod';

export const MOVEMENT_TYPES = ['run', 'walk', 'ride', 'other'] as const;

export const movementTypeSchema = z.enum(MOVEMENT_TYPES, 'Choose run, walk, ride or other');

/** The kind of a recorded or manual activity. `Activity` in `interests/` is an interest category. */
export type MovementType = z.infer<typeof movementTypeSchema>;

export const MOVEMENT_LABELS: Record<MovementType, string> = {
  run: 'Run',
  walk: 'Walk',
  ride: 'Ride',
  other: 'Other',
};
