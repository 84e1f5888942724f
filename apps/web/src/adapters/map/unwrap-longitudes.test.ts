import { expect, test } from 'vitest';
import { unwrapLongitudes } from './unwrap-longitudes.ts';

test.each([
  { name: 'the prime meridian', longitudes: [-1, 1, 2], expected: [-1, 1, 2] },
  { name: 'the antimeridian eastward', longitudes: [179, -179, -178], expected: [179, 181, 182] },
  {
    name: 'the antimeridian and back',
    longitudes: [-179, 179, -178],
    expected: [-179, -181, -178],
  },
])('a line across $name stays continuous', ({ longitudes, expected }) => {
  const positions = unwrapLongitudes(longitudes.map((lon) => [lon, -17]));
  expect(positions).toEqual(expected.map((lon) => [lon, -17]));
});
