import { expect, test } from 'vitest';
import { computeSensorFigures } from './sensors.ts';

/** An hour with a point each second. */
function createRoute(getReadings) {
  return Array.from({ length: 3600 }, (_value, second) => ({
    lat: 53,
    lon: -1,
    t: Date.UTC(2026, 0) + second * 1000,
    ...getReadings(second),
  }));
}

test('a route with no readings has no figures', () => {
  expect(computeSensorFigures(createRoute(() => ({})))).toEqual({
    elevationGainM: null,
    averageHeartRateBpm: null,
    maxHeartRateBpm: null,
  });
});

test('a noisy climb of 300 m gains about 300 m', () => {
  const route = createRoute((second) => ({
    elevationM: Math.min(300, second / 10) + 8 * Math.sin(second / 2),
  }));

  expect(computeSensorFigures(route).elevationGainM).toBeCloseTo(300, -1);
});

test('climbing during a pause gains nothing', () => {
  const route = createRoute((second) =>
    second < 1800 ? { elevationM: 100, segment: 0 } : { elevationM: 900, segment: 1 },
  );

  expect(computeSensorFigures(route).elevationGainM).toBe(0);
});

test('the average heart rate is weighted by time', () => {
  const readings = [
    { t: 1000, heartRateBpm: 100 },
    { t: 10_000, heartRateBpm: 150 },
  ];

  expect(computeSensorFigures([], readings).averageHeartRateBpm).toBe(145);
});
