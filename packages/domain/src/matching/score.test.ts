import { expect, test } from 'vitest';
import { computeMatchScore } from './score.ts';

const INTERESTS = [
  { activity: 'run', skill: 'intermediate' },
  { activity: 'yoga', skill: 'beginner' },
];
const UNRELATED_CANDIDATE = {
  activities: [{ activity: 'tennis', level: 'all' }],
  distanceM: 10_001,
  sharedCommunityCount: 0,
};

test.each([
  ['nothing in common', 0, {}],
  [
    'a shared activity at another skill',
    3,
    { activities: [{ activity: 'run', level: 'advanced' }] },
  ],
  [
    'a shared activity at the same skill',
    5,
    { activities: [{ activity: 'run', level: 'intermediate' }] },
  ],
  ['a shared activity for all levels', 5, { activities: [{ activity: 'run', level: 'all' }] }],
  [
    'two shared activities, one at the same skill',
    8,
    {
      activities: [
        { activity: 'run', level: 'beginner' },
        { activity: 'yoga', level: 'beginner' },
      ],
    },
  ],
  ['a distance of exactly 10 km', 1, { distanceM: 10_000 }],
  ['two shared communities', 2, { sharedCommunityCount: 2 }],
  ['five shared communities', 3, { sharedCommunityCount: 5 }],
])('a candidate with %s scores %i', (_description, expectedScore, fields) => {
  expect(computeMatchScore(INTERESTS, { ...UNRELATED_CANDIDATE, ...fields })).toBe(expectedScore);
});
