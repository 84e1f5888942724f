import { expect, test } from 'vitest';
import { chooseDefaultUnits } from './default-units.ts';

test.each([
  ['us', 'US', 'imperial'],
  ['metric', 'US', 'metric'],
  ['uk', 'GB', 'metric'],
  [null, 'US', 'imperial'],
  [null, 'DE', 'metric'],
  [null, null, 'metric'],
])(
  'measurement system %s in region %s defaults to %s',
  (measurementSystem, regionCode, expected) => {
    expect(chooseDefaultUnits({ measurementSystem, regionCode })).toBe(expected);
  },
);
