/** Add an activity just before `other`: the server stores interests by their index here. */
export const ACTIVITY_LABELS = {
  run: 'Run',
  walk: 'Walk',
  cycling: 'Cycling',
  hiking: 'Hiking',
  football: 'Football',
  pickleball: 'Pickleball',
  tennis: 'Tennis',
  yoga: 'Yoga',
  pilates: 'Pilates',
  fitness: 'Fitness',
  wellness: 'Wellness',
  workshop: 'Workshop',
  gathering: 'Gathering',
  other: 'Other',
} as const;

export type Activity = keyof typeof ACTIVITY_LABELS;

export const ACTIVITIES = Object.keys(ACTIVITY_LABELS) as Activity[];

/** The activity that gives a community its icon and hue. */
export function getMainActivity({ activities }: { activities: Activity[] }): Activity {
  return activities[0] ?? 'other';
}
