import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceM } from '../geo/distance.ts';
import { snapHomeToGrid } from './home.ts';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 100_000),
  lon: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 100_000),
});

test('snapping moves a home by less than a kilometre, anywhere on Earth', () => {
  const property = fc.property(coordinatesArbitrary, (home) => {
    expect(computeDistanceM(home, snapHomeToGrid(home))).toBeLessThan(1000);
  });
  fc.assert(property, { seed: 1 });
});

test('snapping a snapped home does not move it', () => {
  const property = fc.property(coordinatesArbitrary.map(snapHomeToGrid), (home) => {
    expect(computeDistanceM(home, snapHomeToGrid(home))).toBeCloseTo(0);
  });
  fc.assert(property, { seed: 1 });
});
