export const MOVEMENT_TYPES = ['run', 'walk', 'ride', 'other'] as const;

/** The kind of a recorded or manual activity. `Activity` in `interests/` is an interest category. */
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export const MOVEMENT_LABELS: Record<MovementType, string> = {
  run: 'Run',
  walk: 'Walk',
  ride: 'Ride',
  other: 'Other',
};
