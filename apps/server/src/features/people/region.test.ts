import { expect, test } from 'vitest';
import { createRegion, splitRegion } from './region.ts';

const LONDON = { lat: 51.507, lon: -0.128 };
const TAVEUNI = { lat: -16.8, lon: 179.99 };

test.each(['outerBox', 'nearBox'])("a region's halves cover its %s with no gap", (boxName) => {
  const region = createRegion(LONDON);

  const [southern, northern] = splitRegion(region).map((half) => half[boxName].edges);

  expect(southern).toEqual({ ...region[boxName].edges, north: northern.south });
  expect(northern).toEqual({ ...region[boxName].edges, south: expect.closeTo(LONDON.lat) });
});

test('both halves of a region at the antimeridian cross it', () => {
  const halves = splitRegion(createRegion(TAVEUNI));

  expect(halves.map((half) => half.outerBox.crossesAntimeridian)).toEqual([true, true]);
});
