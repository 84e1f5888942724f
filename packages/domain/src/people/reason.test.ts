import { expect, test } from 'vitest';
import { formatMatchReason } from './reason.ts';

const NOTHING_SHARED = {
  activities: [],
  sharedActivities: [],
  sharedCommunityCount: 0,
  sharedEventCount: 0,
  sharedGoalCount: 0,
};

test.each([
  ['Both run · 2 shared communities', { sharedActivities: ['run'], sharedCommunityCount: 2 }],
  ['Both play tennis and do yoga', { sharedActivities: ['yoga', 'tennis'] }],
  ['Both run, walk and more', { sharedActivities: ['run', 'walk', 'hiking'] }],
  ['1 shared event · 3 shared goals', { sharedEventCount: 1, sharedGoalCount: 3 }],
  ['Likes to cycle', { activities: ['cycling'] }],
  ['Turnout member', {}],
])('the reason reads "%s"', (expectedReason, facts) => {
  expect(formatMatchReason({ ...NOTHING_SHARED, ...facts })).toBe(expectedReason);
});
