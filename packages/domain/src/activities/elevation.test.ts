import { expect, test } from 'vitest';
import { computeElevationGainM, toElevationM } from './elevation.ts';

/** The gain of an hour with a point each second. */
function computeGainM(getReadings) {
  const route = Array.from({ length: 3600 }, (_value, second) => ({
    lat: 53,
    lon: -1,
    t: Date.UTC(2026, 0) + second * 1000,
    ...getReadings(second),
  }));
  return computeElevationGainM(route);
}

test('a noisy climb of 300 m gains about 300 m', () => {
  const gainM = computeGainM((second) => ({
    elevationM: Math.min(300, second / 10) + 8 * Math.sin(second / 2),
  }));

  expect(gainM).toBeCloseTo(300, -1);
});

test('ten smooth hills of 5 m gain about 50 m', () => {
  const gainM = computeGainM((second) => ({
    elevationM: 5 * Math.sin((Math.PI * second) / 360) ** 2,
  }));

  expect(gainM).toBeCloseTo(50, -1);
});

test("a phone's drifting altitude on flat ground gains nothing", () => {
  const gainM = computeGainM((second) => ({
    elevationM: 8 * Math.sin(second / 20) + 2 * Math.sin(second / 3),
  }));

  expect(gainM).toBe(0);
});

test('climbing during a pause gains nothing', () => {
  const gainM = computeGainM((second) =>
    second < 1800 ? { elevationM: 100, segment: 0 } : { elevationM: 900, segment: 1 },
  );

  expect(gainM).toBe(0);
});

test.each([
  ['a valid altitude', 123.456, 4, 123.5],
  ["a browser's altitude with no accuracy", 80, null, 80],
  ['no altitude in a browser', null, null, undefined],
  ['no altitude on iOS', 0, -1, undefined],
  ['no altitude on Android', 0, 0, undefined],
  ['an altitude out of range', 20_000, 4, undefined],
])('toElevationM of %s', (_name, altitude, altitudeAccuracy, expected) => {
  expect(toElevationM({ altitude, altitudeAccuracy })).toBe(expected);
});
