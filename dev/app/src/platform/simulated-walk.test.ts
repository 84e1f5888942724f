import { filterRoute } from '@turnout/domain/activities/route-filter.ts';
import { FIX_INTERVAL_MS } from '@turnout/domain/activities/route-points.ts';
import { measureRoute } from '@turnout/domain/activities/route.ts';
import { expect, test } from 'vitest';
import { WALK_POSITIONS } from './simulated-walk.ts';

test('the real filter measures the simulated walk as 1 km', () => {
  const fixes = WALK_POSITIONS.map((position, index) => ({
    ...position,
    t: index * FIX_INTERVAL_MS,
  }));
  expect(measureRoute(filterRoute(fixes, 'walk')).distanceM).toBeCloseTo(1000, -1);
});
