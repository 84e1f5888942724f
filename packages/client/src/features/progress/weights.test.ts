import { createWeightSchema } from '@turnout/domain/progress/weight.ts';
import { formatWeight } from '@turnout/domain/units/weight.ts';
import { expect, test } from 'vitest';
import { parseNumber } from '../../ui/form/parse-number.ts';
import { applyWeightChanges, computeLoggedAt } from './weights.ts';

const ENTRY = { date: '2027-03-01', kg: 80, loggedAt: '2027-03-01T12:00:00.000Z' };

function parseWeight(text, units) {
  return createWeightSchema(units).safeParse(parseNumber(text, 'decimal'));
}

test.each([
  ['93,5', 'metric', '93.5 kg'],
  ['93.5', 'metric', '93.5 kg'],
  ['44.1', 'imperial', '44.1 lb'],
  ['150', 'imperial', '150.0 lb'],
])('%s in %s units is shown again as %s', (text, units, expected) => {
  expect(formatWeight(parseWeight(text, units).data, units)).toBe(expected);
});

test.each([
  ['9,3,5', 'metric', 'Enter your weight as a number'],
  ['44.0', 'imperial', 'Weight must be between 44.1 and 881.8 lb'],
])('%s in %s units is refused', (text, units, message) => {
  expect(parseWeight(text, units).error.issues).toMatchObject([{ message }]);
});

test('an unsent change does not cover an entry typed later on another device', () => {
  const change = { ...ENTRY, kg: 70, loggedAt: '2027-03-01T11:00:00.000Z' };

  expect(applyWeightChanges([ENTRY], [change])).toEqual([ENTRY]);
});

test('a correction wins even when the clock is behind the entry that it replaces', () => {
  const loggedAt = computeLoggedAt(new Date('2020-01-01'), ENTRY);

  expect(applyWeightChanges([ENTRY], [{ ...ENTRY, kg: 70, loggedAt }])).toMatchObject([{ kg: 70 }]);
});
