/** What `/ws/me` can report as changed for one user. The client then fetches it over HTTP. */
export const USER_TOPICS = [
  'achievements',
  'activities',
  'card',
  'communities',
  'hosting',
  'imports',
  'notifications',
  'people',
  'threads',
] as const;
export type UserTopic = (typeof USER_TOPICS)[number];
