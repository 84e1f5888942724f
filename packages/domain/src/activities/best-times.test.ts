import { expect, test } from 'vitest';
import { addOffset } from '../geo/offset.ts';
import { computeBestTimes } from './best-times.ts';

function createPoint(northM, timeSec, segment = 0) {
  return { ...addOffset({ lat: 53, lon: -1 }, { eastM: 0, northM }), t: timeSec * 1000, segment };
}

test('the fastest kilometre can end between two points', () => {
  const route = [createPoint(0, 0), createPoint(800, 160), createPoint(1600, 560)];

  expect(computeBestTimes(route)).toEqual([{ distanceM: 1000, durationSec: 260 }]);
});

test('a pause adds no time', () => {
  const route = [
    createPoint(0, 0),
    createPoint(500, 150),
    createPoint(500, 900, 1),
    createPoint(1000, 1050, 1),
  ];

  expect(computeBestTimes(route)).toEqual([{ distanceM: 1000, durationSec: 300 }]);
});

test('a GPS jump sets no record', () => {
  const route = [createPoint(0, 0), createPoint(1000, 300), createPoint(6000, 301)];

  expect(computeBestTimes(route)).toEqual([{ distanceM: 1000, durationSec: 300 }]);
});

test("a distance that only the device's total covers is timed at the average pace", () => {
  const route = [createPoint(0, 0), createPoint(990, 303)];

  expect(computeBestTimes(route, { distanceM: 1010, durationSec: 303 })).toEqual([
    { distanceM: 1000, durationSec: 300 },
  ]);
});

test('a run that is displayed as 1.00 km has a 1 km time', () => {
  expect(computeBestTimes([createPoint(0, 0), createPoint(997, 299)])).toEqual([
    { distanceM: 1000, durationSec: 300 },
  ]);
});

test('a route under a kilometre has no best time', () => {
  expect(computeBestTimes([createPoint(0, 0), createPoint(990, 300)])).toEqual([]);
});
