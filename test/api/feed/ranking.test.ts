import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import {
  computeReferenceFeed,
  loadPublishedEvents,
  loadReferenceUser,
} from '../../../dev/support/reference-feed.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  activityArbitrary,
  createInstantArbitrary,
  createPointArbitrary,
  insertRandomData,
} from './random-data.ts';

const now = new Date('2030-06-01T12:00:00Z');
const DISTANCES_KM = [undefined, 1, 2, 4.5, 10, 25, 50, undefined];
const CASES_PER_DISTANCE = 3;

async function drawCases(center, users, seed) {
  const toOptional = (arbitrary) => fc.oneof(arbitrary, fc.constant(), fc.constant());
  const instant = toOptional(createInstantArbitrary(now).map((date) => date.toISOString()));
  const arbitrary = fc.record({
    account: fc.constantFrom(...users),
    origin: createPointArbitrary(center, [1_500]),
    activity: toOptional(activityArbitrary),
    from: instant,
    to: instant,
  });
  const numRuns = DISTANCES_KM.length * CASES_PER_DISTANCE;
  const cases = await fc.sample(arbitrary, { numRuns, seed, unbiased: true });
  return cases.map((testCase, index) => ({
    ...testCase,
    distanceKm: DISTANCES_KM[index % DISTANCES_KM.length],
  }));
}

async function listAllEventIds(api, filters) {
  const eventIds = [];
  let cursor;
  do {
    const page = await api.listFeed({ query: { ...filters, cursor } });
    eventIds.push(...page.items.map((item) => item.event.id));
    cursor = page.nextCursor;
    if (cursor) expect(page.items).toHaveLength(PAGE_SIZE);
  } while (cursor);
  return eventIds;
}

test.each([
  ['in Leeds', { lat: 53.8, lon: -1.55 }, 100],
  ['where the equator meets the prime meridian', { lat: 0, lon: 0 }, 200],
  ['across the date line', { lat: -16.8, lon: 180 }, 300],
  ['around the North Pole', { lat: 89.97, lon: 40 }, 400],
])('every page equals a brute-force ranking %s', async (_area, center, seed) => {
  const server = await startTestServer({ now });
  onTestFinished(server.close);
  const users = await insertRandomData(server, { center, now, seed });
  const events = await loadPublishedEvents(server.db);
  const feedLengths = [];

  for (const { account, origin, ...filters } of await drawCases(center, users, seed)) {
    const { id, token } = account;
    const api = createTestApiClient(server, token, origin);
    const user = await loadReferenceUser(server.db, id);
    const expectedIds = computeReferenceFeed(events, { user, origin, now, filters });

    expect(await listAllEventIds(api, filters), JSON.stringify(filters)).toEqual(expectedIds);
    feedLengths.push(expectedIds.length);
  }
  expect(Math.max(...feedLengths)).toBeGreaterThan(8 * PAGE_SIZE);
});

test('every page equals a brute-force ranking where only the far band is dense', async () => {
  const server = await startTestServer({ now });
  onTestFinished(server.close);
  const center = { lat: 53.8, lon: -1.55 };
  const origin = { lat: 54.02, lon: -1.55 };
  const filters = { distanceKm: 40 };
  const [{ id, token }] = await insertRandomData(server, {
    center,
    now,
    seed: 500,
    singleEventCount: 1200,
  });
  const events = await loadPublishedEvents(server.db);
  const user = await loadReferenceUser(server.db, id);
  const api = createTestApiClient(server, token, origin);

  expect(await listAllEventIds(api, filters)).toEqual(
    computeReferenceFeed(events, { user, origin, now, filters }),
  );
});
