import { expect, test } from 'vitest';
import { MAX_ID, MIN_ID } from '../../db/id-bounds.ts';
import { getNeighbourIdRange } from './id-range.ts';

const CRITERIA = { maxProfileScore: 6, goals: ['unwind'] };
const FIRST_ID = '10000000-0000-4000-8000-000000000000';
const SECOND_ID = '20000000-0000-4000-8000-000000000000';

function buildRank(fields) {
  return { score: 4, eventCount: 0, goalCount: 0, userId: SECOND_ID, ...fields };
}

test('a cursor that ties with the threshold bounds both ends', () => {
  const idRange = getNeighbourIdRange(CRITERIA, buildRank({ userId: FIRST_ID }), buildRank());

  expect(idRange).toEqual({ minId: FIRST_ID, maxId: SECOND_ID });
});

test('a threshold that no neighbour can exceed bounds the upper end', () => {
  const idRange = getNeighbourIdRange(CRITERIA, null, buildRank({ score: 6, goalCount: 1 }));

  expect(idRange).toEqual({ minId: MIN_ID, maxId: SECOND_ID });
});

test.each([
  ['a shared goal can outrank the threshold', null, buildRank({ score: 6 })],
  ['the cursor has a higher score', buildRank({ score: 5 }), buildRank()],
  ['the cursor has more shared events', buildRank({ eventCount: 1 }), buildRank()],
  ['the cursor has more shared goals', buildRank({ goalCount: 1 }), buildRank()],
])('every id is in range when %s', (_description, after, threshold) => {
  expect(getNeighbourIdRange(CRITERIA, after, threshold)).toEqual({ minId: MIN_ID, maxId: MAX_ID });
});
