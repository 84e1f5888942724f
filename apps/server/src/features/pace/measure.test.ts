import { addOffset } from '@turnout/domain/geo/offset.ts';
import { expect, test } from 'vitest';
import { measureEventPace } from './measure.ts';

const MEETING = { lat: 53.8, lon: -1.55, startAt: new Date(0), endAt: new Date(3_600_000) };

/** An unfiltered route, as an import has, through `[northM, elapsedSec]` pairs. */
function measurePace(waypoints: [number, number][]) {
  const points = waypoints.map(([northM, elapsedSec]) => ({
    ...addOffset(MEETING, { eastM: 0, northM }),
    t: elapsedSec * 1000,
  }));
  return measureEventPace({ points, filterType: null }, MEETING);
}

test('a stop does not count', () => {
  expect(
    measurePace([
      [0, 0],
      [1000, 300],
      [1000, 1500],
      [0, 1800],
    ]),
  ).toBeCloseTo(300);
});

test('the way there and the way home do not count', () => {
  expect(
    measurePace([
      [-500, 0],
      [0, 400],
      [1000, 700],
      [0, 1000],
      [-500, 1400],
    ]),
  ).toBeCloseTo(300);
});

test('a route that never returns is measured from the meeting point on', () => {
  expect(
    measurePace([
      [-500, 0],
      [0, 400],
      [2000, 1000],
    ]),
  ).toBeCloseTo(300);
});

test('a recording of only the way there has no pace', () => {
  expect(
    measurePace([
      [-2000, 0],
      [0, 600],
    ]),
  ).toBeNull();
});
