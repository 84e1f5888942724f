import { expect, test } from 'vitest';
import { getPaceNotation } from './notation.ts';

const minutesPerKm = getPaceNotation('run', 'metric');

test.each([
  '6:40',
  ' 06:40 ',
  '6.40',
  '6,40',
  '640',
  '6 40',
  `6'40"`,
  '6’40',
  '6m40s',
  '6:40 /km',
  '6:40 MIN/KM',
])('%s is 400 s/km', (text) => {
  expect(minutesPerKm.parseText(text)).toBe(400);
});

test.each(['12', '12 min'])('%s is whole minutes', (text) => {
  expect(minutesPerKm.parseText(text)).toBe(720);
});

test.each(['6.5', '6:75', '6:40 /mi', '-6:40', 'fast'])('%s is not a pace per km', (text) => {
  expect(minutesPerKm.parseText(text)).toBeNaN();
});

test('a pace in imperial units is per mile', () => {
  expect(getPaceNotation('run', 'imperial').parseText('10:00')).toBeCloseTo(372.8, 1);
});

test.each(['22.5', '22,5', '22.5 km/h'])('%s is a speed for a ride', (text) => {
  expect(getPaceNotation('ride', 'metric').parseText(text)).toBe(160);
});
