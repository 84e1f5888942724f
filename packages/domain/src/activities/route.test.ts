import { expect, test } from 'vitest';
import { downsamplePoints } from './route-points.ts';

test.each([64, 65, 127, 128, 7200])(
  '%i points downsample to at most 64, with both ends',
  (count) => {
    const points = Array.from({ length: count }, (_value, index) => ({ lat: index / 1e4, lon: 0 }));
    const samples = downsamplePoints(points, 64);
    expect(samples.length).toBeLessThanOrEqual(64);
    expect([samples[0], samples.at(-1)]).toEqual([points[0], points.at(-1)]);
  },
);
