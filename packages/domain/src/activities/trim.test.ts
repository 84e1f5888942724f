import { expect, test } from 'vitest';
import { addOffset } from '../geo/offset.ts';
import { computeTrimmedFigures } from './trim.ts';

/** Keeps the first `keptSec` of 3 km in 1,000 s, whose first half climbs 100 m. */
function trimTo(keptSec, deviceTotals) {
  const route = Array.from({ length: 1001 }, (_value, second) => ({
    ...addOffset({ lat: 53, lon: -1 }, { eastM: 0, northM: 3 * second }),
    t: Date.UTC(2026, 0) + second * 1000,
    elevationM: Math.min(100, second / 5),
  }));
  const activity = {
    startedAt: '2026-01-01T00:00:00Z',
    distanceM: 3000,
    durationSec: 1000,
    elevationGainM: 100,
    ...deviceTotals,
  };
  return computeTrimmedFigures(activity, route, route.slice(0, keptSec + 1));
}

test("cutting flat ground keeps the device's elevation gain", () => {
  expect(trimTo(900, { elevationGainM: 150 }).elevationGainM).toBe(150);
});

test("cutting half of the climb halves the device's elevation gain", () => {
  expect(trimTo(250, { elevationGainM: 150 }).elevationGainM).toBeCloseTo(75, -1);
});

test("a trim never lengthens a device's time that left unmarked pauses out", () => {
  expect(trimTo(990, { durationSec: 700 }).durationSec).toBeLessThanOrEqual(700);
});

test('cutting nothing keeps totals that differ from the route', () => {
  const totals = { distanceM: 4000, durationSec: 1300 };
  expect(trimTo(1000, totals)).toMatchObject(totals);
});
