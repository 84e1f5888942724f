import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { SKILLS } from '@turnout/domain/interests/skill.ts';
import { computeMatchScore } from '@turnout/domain/matching/score.ts';
import { intersection, orderBy, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const USER_COUNT = 60;
const READER_COUNT = 12;
const COMMUNITY_INDEXES = range(5);
const EVENT_INDEXES = range(2);

const profileArbitrary = fc.record({
  homeLat: fc.integer({ min: 5370, max: 5390 }).map((value) => value / 100),
  homeLon: fc.integer({ min: -170, max: -140 }).map((value) => value / 100),
  interests: fc.uniqueArray(
    fc.record({
      activity: fc.constantFrom('run', 'yoga', 'gathering', 'other'),
      skill: fc.constantFrom(...SKILLS),
    }),
    { selector: ({ activity }) => activity, maxLength: 3 },
  ),
  goals: fc.subarray(['Unwind', 'Get fitter']),
  communityIndexes: fc.subarray(COMMUNITY_INDEXES),
  eventIndexes: fc.subarray(EVENT_INDEXES),
});

const server = await startTestServer();
afterAll(server.close);
const users = await createPopulation();

async function createPopulation() {
  const profiles = await fc.sample(profileArbitrary, {
    seed: 4,
    numRuns: USER_COUNT,
    unbiased: true,
  });
  const population = await Promise.all(
    profiles.map(async ({ communityIndexes, eventIndexes, ...profile }) => ({
      ...(await createUser(server, profile)),
      communityIndexes,
      eventIndexes,
    })),
  );
  const host = await createUser(server, { isDiscoverable: false });
  for (const index of COMMUNITY_INDEXES) {
    const members = population.filter((user) => user.communityIndexes.includes(index));
    await joinCommunity(await createCommunity(host), members);
  }
  for (const index of EVENT_INDEXES) {
    const attendees = population.filter((user) => user.eventIndexes.includes(index));
    await joinInOrder(await createPublishedEvent(host, { capacity: USER_COUNT }), attendees);
  }
  return population;
}

function rankByBruteForce(reader, candidates) {
  const toHome = (user) => ({ lat: user.homeLat, lon: user.homeLon });
  const ranks = candidates
    .filter((user) => user.id !== reader.id)
    .map((user) => ({
      id: user.id,
      score: computeMatchScore(reader.interests, {
        activities: user.interests.map(({ activity, skill }) => ({ activity, level: skill })),
        distanceM: computeDistanceM(toHome(reader), toHome(user)),
        sharedCommunityCount: intersection(reader.communityIndexes, user.communityIndexes).length,
      }),
      eventCount: intersection(reader.eventIndexes, user.eventIndexes).length,
      goalCount: intersection(reader.goals, user.goals).length,
    }));
  return orderBy(
    ranks,
    ['score', 'eventCount', 'goalCount', 'id'],
    ['desc', 'desc', 'desc', 'asc'],
  ).map(({ id }) => id);
}

async function listSuggestedIds(reader, query) {
  return (await listAllItems(reader.api.listPeople, { query })).map(({ id }) => id);
}

test.each(range(READER_COUNT))('every page of reader %i matches a brute force', async (index) => {
  const reader = users[index];

  expect(await listSuggestedIds(reader)).toEqual(rankByBruteForce(reader, users));
});

test.each([
  [{ activity: 'other' }, ({ activity }) => activity === 'other'],
  [{ skill: 'beginner' }, ({ skill }) => skill === 'beginner'],
  [
    { activity: 'run', skill: 'advanced' },
    ({ activity, skill }) => activity === 'run' && skill === 'advanced',
  ],
])('the filter %j matches a brute force', async (filters, isMatch) => {
  const expectedIds = rankByBruteForce(
    users[0],
    users.filter((user) => user.interests.some(isMatch)),
  );

  expect(expectedIds).not.toEqual([]);
  expect(await listSuggestedIds(users[0], filters)).toEqual(expectedIds);
});

test('a cursor shows nothing of the rank at which it continues', async () => {
  const pages = await Promise.all(users.slice(0, READER_COUNT).map(({ api }) => api.listPeople()));
  const cursors = pages.map((page) => page.nextCursor);
  const decodedText = cursors
    .flatMap((cursor) => cursor.split('.'))
    .map((part) => Buffer.from(part, 'base64url').toString())
    .join();

  expect(decodedText).not.toContain('score');
  expect(new Set(cursors.map((cursor) => cursor.length)).size).toBe(1);
});

test('a cursor that the server did not issue is refused', async () => {
  const rank = { score: 5, eventCount: 0, goalCount: 0, userId: users[1].id };
  const cursor = Buffer.from(JSON.stringify(rank)).toString('base64url');

  await expect(users[0].api.listPeople({ query: { cursor } })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});
