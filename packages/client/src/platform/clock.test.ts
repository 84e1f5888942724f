import { SERVER_TIME_HEADER } from '@turnout/domain/api/protocol.ts';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { afterEach, expect, test, vi } from 'vitest';
import { clockOffsetStore, getNow, addClockSync } from './clock.ts';

const SERVER_TIME_MS = Date.parse('2027-01-09T10:00:00Z');

afterEach(() => {
  vi.useRealTimers();
  clockOffsetStore.setState(0);
});

function exchangeRequest({
  deviceTimeMs,
  latencyMs = 0,
  headers = { [SERVER_TIME_HEADER]: SERVER_TIME_MS },
}) {
  vi.setSystemTime(deviceTimeMs);
  return addClockSync(async () => {
    vi.setSystemTime(deviceTimeMs + latencyMs);
    return new Response('{}', { headers });
  })();
}

test.each([1, -1])('a clock that is wrong by %d day is corrected', async (dayCount) => {
  await exchangeRequest({ deviceTimeMs: SERVER_TIME_MS + dayCount * millisecondsInDay });

  expect(getNow().getTime()).toBe(SERVER_TIME_MS);
});

test('a slow response does not move a correct clock', async () => {
  await exchangeRequest({ deviceTimeMs: SERVER_TIME_MS, latencyMs: millisecondsInMinute });

  expect(getNow()).toEqual(new Date());
});

test("a response without the server's time keeps the correction", async () => {
  const deviceTimeMs = SERVER_TIME_MS + millisecondsInDay;
  await exchangeRequest({ deviceTimeMs });

  await exchangeRequest({ deviceTimeMs, headers: {} });

  expect(getNow().getTime()).toBe(SERVER_TIME_MS);
});
