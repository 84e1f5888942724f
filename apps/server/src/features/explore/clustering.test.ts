import { expect, test } from 'vitest';
import { mergeOverlappingGroups } from './clustering.ts';

const BOUNDS = { west: 0, south: 0, east: 1, north: 1 };

function createGroup(lat, lon, count = 1) {
  return { lat, lon, count, west: lon, south: lat, east: lon, north: lat };
}

const denseGroups = Array.from({ length: 101 * 101 }, (_value, index) =>
  createGroup(Math.floor(index / 101) / 100, (index % 101) / 100),
);

test('a full map has at most 200 pins', () => {
  expect(mergeOverlappingGroups(denseGroups, BOUNDS).length).toBeLessThanOrEqual(200);
});

test('every point is counted once', () => {
  const counts = mergeOverlappingGroups(denseGroups, BOUNDS).map(({ count }) => count);
  expect(counts.reduce((sum, count) => sum + count)).toBe(denseGroups.length);
});

test('distant groups stay apart', () => {
  const groups = [createGroup(0.2, 0.2), createGroup(0.4, 0.4)];
  expect(mergeOverlappingGroups(groups, BOUNDS)).toEqual(groups);
});

test('a merged group is drawn at its largest part', () => {
  const groups = [createGroup(0.5, 0.5), createGroup(0.51, 0.52, 5)];
  expect(mergeOverlappingGroups(groups, BOUNDS)).toMatchObject([{ lat: 0.51, lon: 0.52 }]);
});

test('groups merge across the antimeridian', () => {
  const groups = [createGroup(0, 179.99), createGroup(0, -179.99)];
  const bounds = { west: 179, south: -1, east: -179, north: 1 };
  expect(mergeOverlappingGroups(groups, bounds)).toMatchObject([
    { count: 2, west: 179.99, east: -179.99 },
  ]);
});
