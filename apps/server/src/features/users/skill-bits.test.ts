import { ACTIVITIES } from '@turnout/domain/interests/activity.ts';
import { expect, test } from 'vitest';
import { encodeSkillBits } from './skill-bits.ts';

const STORED_ACTIVITIES =
  'other run walk cycling hiking football pickleball tennis yoga pilates fitness wellness workshop gathering'.split(
    ' ',
  );

/** The highest skill sets both bits of its activity. */
function getActivityMask(activity) {
  return encodeSkillBits([{ activity, skill: 'advanced' }]);
}

test('stored activities keep their bit offsets', () => {
  const expectedMasks = STORED_ACTIVITIES.map((_activity, index) => 0b11n << BigInt(2 * index));

  expect(STORED_ACTIVITIES.map(getActivityMask)).toEqual(expectedMasks);
});

test('every activity fits in a signed bigint', () => {
  expect(ACTIVITIES.filter((activity) => getActivityMask(activity) >= 2n ** 63n)).toEqual([]);
});
