import { expect, test } from 'vitest';
import { addOffset } from '../geo/offset.ts';
import { computeSplits } from './splits.ts';

function buildPoint(northM, timeSec, segment = 0) {
  return {
    ...addOffset({ lat: 53.8, lon: -1.55 }, { eastM: 0, northM }),
    t: timeSec && timeSec * 1000,
    segment,
  };
}

function listRoundedSplits(route) {
  return computeSplits(route, 1000).map((split) => [
    Math.round(split.distanceM),
    Math.round(split.durationSec),
  ]);
}

test('a step that crosses several kilometres shares its time among them', () => {
  const route = [buildPoint(0, 0), buildPoint(500, 100), buildPoint(2500, 900)];
  expect(listRoundedSplits(route)).toEqual([
    [1000, 300],
    [1000, 400],
    [500, 200],
  ]);
});

test('a pause adds nothing to its split', () => {
  const route = [
    buildPoint(0, 0),
    buildPoint(500, 150),
    buildPoint(900, 750, 1),
    buildPoint(1410, 903, 1),
  ];
  expect(listRoundedSplits(route)).toEqual([[1000, 300]]);
});

test('a route with an untimed point has no splits', () => {
  expect(listRoundedSplits([buildPoint(0, 0), buildPoint(2000, undefined)])).toEqual([]);
});
