import { expect, test } from 'vitest';
import { computeSensorFigures } from './sensors.ts';

test('a route with no readings has no figures', () => {
  expect(computeSensorFigures([{ lat: 53, lon: -1, t: 1000 }])).toEqual({
    elevationGainM: null,
    averageHeartRateBpm: null,
    maxHeartRateBpm: null,
  });
});

test('the average heart rate is weighted by time', () => {
  const readings = [
    { t: 1000, heartRateBpm: 100 },
    { t: 10_000, heartRateBpm: 150 },
  ];

  expect(computeSensorFigures([], readings).averageHeartRateBpm).toBe(145);
});
