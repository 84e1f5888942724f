import { afterEach, expect, test, vi } from 'vitest';
import { createPositionTracker } from './position.ts';

const LEEDS = { lat: 53.8, lon: -1.55 };

afterEach(() => vi.useRealTimers());

async function readPosition(getPosition, isSharingEnabled) {
  const tracker = createPositionTracker({ getPosition }, () => isSharingEnabled);
  tracker.refreshPosition();
  await tracker.waitForPosition();
  return tracker.store.getState().position;
}

test("with sharing on, the position is the device's", async () => {
  expect(await readPosition(async () => LEEDS, true)).toEqual(LEEDS);
});

test('with sharing off, the device is never asked', async () => {
  const getPosition = vi.fn();

  expect(await readPosition(getPosition, false)).toBeNull();
  expect(getPosition).not.toHaveBeenCalled();
});

test('waiting for a position ends after 3 s', async () => {
  vi.useFakeTimers();
  const position = readPosition(() => new Promise(() => {}), true);

  await vi.advanceTimersByTimeAsync(3000);

  expect(await position).toBeNull();
});
