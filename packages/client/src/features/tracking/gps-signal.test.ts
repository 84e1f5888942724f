import { expect, test } from 'vitest';
import { getGpsSignal } from './gps-signal.ts';

test.each([
  ['searching', 10, null],
  ['lost', 31, null],
  ['good', 10, { t: 0, accuracy: 8 }],
  ['weak', 10, { t: 0, accuracy: 65 }],
  ['lost', 31, { t: 0, accuracy: 8 }],
])('the signal is %s at %i s when the latest fix is %o', (expected, elapsedSec, latestFix) => {
  const recording = { intervals: [{ startMs: 0, endMs: null }] };
  expect(getGpsSignal(recording, latestFix, elapsedSec * 1000)).toBe(expected);
});
