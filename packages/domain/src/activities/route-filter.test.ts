import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOffset } from '../geo/offset.ts';
import { createRouteFilter, filterRoute } from './route-filter.ts';
import { listSteps, measureRoute } from './route.ts';

/** One fix every 5 s, each the given number of metres north of the origin. */
function buildFixes(northingsM, origin = { lat: 53.8, lon: -1.55 }) {
  return northingsM.map((northM, index) => ({
    ...addOffset(origin, { eastM: 0, northM }),
    t: index * 5000,
  }));
}

function measureDistanceM(fixes, type = 'run') {
  return measureRoute(filterRoute(fixes, type)).distanceM;
}

const SPEED_LIMITS = [
  ['run', 50],
  ['walk', 50],
  ['ride', 80],
  ['other', 80],
];

test.each(SPEED_LIMITS)('a %s keeps a step of exactly %i km/h', (type, speedKmh) => {
  const stepM = (speedKmh / 3.6) * 5;
  expect(measureDistanceM(buildFixes([0, stepM]), type)).toBeCloseTo(stepM);
});

test.each(SPEED_LIMITS)(
  'a %s drops a step above %i km/h and keeps its neighbours',
  (type, speedKmh) => {
    const stepM = ((speedKmh + 0.1) / 3.6) * 5;
    expect(measureDistanceM(buildFixes([0, 20, 20 + stepM, 40 + stepM]), type)).toBeCloseTo(40);
  },
);

test('a jump of three fixes adds nothing, and the distance run meanwhile counts', () => {
  const fixes = buildFixes([0, 15, 130, 145, 160, 75, 90, 105, 120]);
  expect(measureDistanceM(fixes)).toBeCloseTo(120);
});

test('a wrong first fix is left out of the route', () => {
  const route = filterRoute(buildFixes([900, 0, 15, 30, 45]), 'run');
  expect(route.map(({ t }) => t)).toEqual([5000, 10_000, 15_000, 20_000]);
});

test('a drive that ends near where it began adds nothing', () => {
  const driveM = [200, 400, 600, 800, 1000, 1200, 1400, 1300, 1100, 900, 700, 500];
  expect(measureDistanceM(buildFixes([0, 15, ...driveM, 300, 315, 330, 345]))).toBeCloseTo(60);
});

test('a fix less accurate than 50 m is ignored', () => {
  const [first, second, third] = buildFixes([0, 60, 30]);
  expect(measureDistanceM([first, { ...second, accuracy: 51 }, third])).toBeCloseTo(30);
});

test('drift within twice the reported accuracy adds nothing', () => {
  const fixes = buildFixes([0, 9, -7, 12, 3, -11, 6]).map((fix) => ({ ...fix, accuracy: 8 }));
  expect(measureDistanceM(fixes)).toBe(0);
});

test('a slow walk counts in full, although each step is under the minimum', () => {
  expect(measureDistanceM(buildFixes([0, 2, 4, 6, 8, 10, 12, 14]))).toBeCloseTo(14);
});

test('a step across the antimeridian has its true length', () => {
  const fixes = [
    { lat: 0, lon: 179.9999, t: 0 },
    { lat: 0, lon: -179.9999, t: 5000 },
  ];
  expect(measureDistanceM(fixes)).toBeCloseTo(22.24);
});

const noisyFixes = fc
  .array(fc.integer({ min: -80, max: 80 }), { maxLength: 60, size: 'max' })
  .map(buildFixes);

test('the live distance equals the distance of the saved route', () => {
  fc.assert(
    fc.property(noisyFixes, (fixes) => {
      const filter = createRouteFilter('run');
      fixes.forEach(filter.addFix);
      filter.flush();
      expect(filter.getDistanceM()).toBeCloseTo(measureDistanceM(fixes.toReversed()));
    }),
    { seed: 1 },
  );
});

test('no step of a filtered route is above the speed limit', () => {
  fc.assert(
    fc.property(noisyFixes, (fixes) =>
      listSteps(filterRoute(fixes, 'run')).every(
        (step) => (3.6 * step.distanceM) / step.durationSec <= 50,
      ),
    ),
    { seed: 1 },
  );
});
