import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bboxParameterSchema } from '../validation/bbox.ts';
import {
  areSimilarBounds,
  createBoundsAround,
  getBoundsCenter,
  isInBounds,
  splitAtAntimeridian,
  toBboxParameter,
} from './bounding-box.ts';
import { computeDistanceM } from './distance.ts';

const FIJI = { west: 176, south: -20, east: -178, north: -16 };

const arbitraryCoordinates = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

describe('the bbox parameter', () => {
  test('round-trips', () => {
    expect(bboxParameterSchema.parse(toBboxParameter(FIJI))).toEqual(FIJI);
  });

  test.each(['', '1,2,3', '1,2,3,4,5', '1,,3,4', 'a,b,c,d', '0,5,1,4', '0,0,181,1'])(
    'rejects "%s"',
    (text) => {
      expect(bboxParameterSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('a box across the antimeridian', () => {
  test.each([
    [179, true],
    [-179, true],
    [0, false],
  ])('contains longitude %d: %s', (lon, expected) => {
    expect(isInBounds(FIJI, { lat: -18, lon })).toBe(expected);
  });

  test('has its center between its edges', () => {
    expect(getBoundsCenter(FIJI)).toEqual({ lat: -18, lon: 179 });
  });

  test('splits into two boxes', () => {
    expect(splitAtAntimeridian(FIJI)).toMatchObject([
      { west: 176, east: 180 },
      { west: -180, east: -178 },
    ]);
  });
});

test('the box around a point contains every point within the radius', () => {
  fc.assert(
    fc.property(arbitraryCoordinates, arbitraryCoordinates, (center, point) =>
      isInBounds(createBoundsAround(center, computeDistanceM(center, point) + 1), point),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  { change: 'grows by 2%', east: -174.8, isSimilar: true },
  { change: 'grows by 10%', east: -174, isSimilar: false },
  { change: 'shrinks by 10%', east: -176, isSimilar: false },
])('a box across the antimeridian that $change is similar: $isSimilar', ({ east, isSimilar }) => {
  const bounds = { west: 175, south: -20, east: -175, north: -10 };
  expect(areSimilarBounds(bounds, { ...bounds, east })).toBe(isSimilar);
});
