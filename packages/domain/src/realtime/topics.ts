/** What `/ws/me` can report as changed for one user. The client then fetches it over HTTP. */
export const USER_TOPICS = [
  'achievements',
  'card',
  'hosting',
  'notifications',
  'people',
  'threads',
] as const;
export type UserTopic = (typeof USER_TOPICS)[number];
