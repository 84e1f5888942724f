import { expect, test } from 'vitest';
import { orderEntrants } from './draw.ts';

function buildEntrant(userId, lot, history = {}) {
  return { userId, lot, hasRecentNoShow: false, hasMissedOutLastTime: false, ...history };
}

test('groups decide the order before lots do', () => {
  const order = orderEntrants([
    buildEntrant('absent', 1, { hasRecentNoShow: true }),
    buildEntrant('regular', 2),
    buildEntrant('unlucky', 3, { hasMissedOutLastTime: true }),
  ]);
  expect(order.map(({ userId }) => userId)).toEqual(['unlucky', 'regular', 'absent']);
});

test('lots decide the order within a group, whatever the order of asking', () => {
  const order = orderEntrants([
    buildEntrant('a', 100),
    buildEntrant('b', 9),
    buildEntrant('c', 20),
  ]);
  expect(order.map(({ userId }) => userId)).toEqual(['b', 'c', 'a']);
});

test('a no-show outweighs having missed out', () => {
  const history = { hasRecentNoShow: true, hasMissedOutLastTime: true };
  expect(orderEntrants([buildEntrant('a', 1, history)])).toEqual([
    { userId: 'a', priority: 'no-show' },
  ]);
});
