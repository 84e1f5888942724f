import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { ACTIVITIES } from '@turnout/domain/interests/activity.ts';
import { SKILLS } from '@turnout/domain/interests/skill.ts';
import { computeMatchScore } from '@turnout/domain/matching/score.ts';
import { MAX_GOAL_COUNT } from '@turnout/domain/users/user.ts';
import { intersection, orderBy, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { listAllItems } from '../../support/paging.ts';
import { blockUser, connectUsers } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { addSession, createUser } from '../../support/users.ts';
import { createPopulation, TOWN } from './population.ts';

const server = await startTestServer();
afterAll(server.close);

const COMPARED_COUNT = 4 * PAGE_SIZE;

const READER_PROFILES = {
  'no interests': { interests: [] },
  'one interest': { interests: buildInterests(1) },
  'five interests': { interests: buildInterests(5), communityIndexes: [0, 1] },
  'every interest': { interests: buildInterests(ACTIVITIES.length) },
  'several goals': { goals: ['unwind', 'Get fitter', 'Meet people'] },
  'the most goals': {
    goals: [...range(MAX_GOAL_COUNT - 1).map((index) => `Goal ${index}`), 'Unwind'],
  },
  'nothing joined': { communityIndexes: [], eventIndexes: [] },
  'only ties': { interests: [], goals: [], communityIndexes: [], eventIndexes: [] },
  'ties that goals break': {
    interests: [],
    goals: ['Unwind'],
    communityIndexes: [],
    eventIndexes: [],
  },
  'one community and every event': { communityIndexes: [2], eventIndexes: [0, 1] },
  'everything joined': { communityIndexes: [0, 1, 2, 3, 4], eventIndexes: [0, 1] },
  'a home in a small town': { ...TOWN, communityIndexes: [0] },
};

const { users, readers } = await createPopulation(server, READER_PROFILES);
const reader = readers['five interests'];

function buildInterests(count) {
  return ACTIVITIES.slice(0, count).map((activity) => ({ activity, skill: 'beginner' }));
}

function rankByBruteForce(viewer, candidates) {
  const ranks = candidates
    .filter((user) => user.id !== viewer.id && user.isDiscoverable)
    .map((user) => ({
      ...user,
      communityCount: intersection(viewer.communityIndexes, user.communityIndexes).length,
      eventCount: intersection(viewer.eventIndexes, user.eventIndexes).length,
      goalCount: intersection(toLowerCase(viewer.goals), toLowerCase(user.goals)).length,
    }))
    .filter(
      (user) => user.homeLabel === viewer.homeLabel || user.communityCount + user.eventCount > 0,
    )
    .map((user) => ({
      ...user,
      score: computeMatchScore(viewer.interests, {
        activities: user.interests.map(({ activity, skill }) => ({ activity, level: skill })),
        distanceM: computeDistanceM(toHome(viewer), toHome(user)),
        sharedCommunityCount: user.communityCount,
      }),
    }));
  return orderBy(
    ranks,
    ['score', 'eventCount', 'goalCount', 'id'],
    ['desc', 'desc', 'desc', 'asc'],
  ).map(({ id }) => id);
}

function toHome(user) {
  return { lat: user.homeLat, lon: user.homeLon };
}

function toLowerCase(goals) {
  return goals.map((goal) => goal.toLowerCase());
}

async function listFirstIds(viewer, query) {
  const ids = [];
  let cursor;
  do {
    const page = await viewer.api.listPeople({ query: { ...query, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor && ids.length < COMPARED_COUNT);
  return ids;
}

test.each(['everything joined', 'a home in a small town'])(
  'every page of a reader with %s matches a brute force',
  async (description) => {
    const viewer = readers[description];

    const people = await listAllItems(viewer.api.listPeople);

    expect(people.map(({ id }) => id)).toEqual(rankByBruteForce(viewer, users));
  },
);

test.each(Object.entries(readers))(
  'the first pages of a reader with %s match a brute force',
  async (_description, viewer) => {
    const expectedIds = rankByBruteForce(viewer, users).slice(0, COMPARED_COUNT);

    expect(await listFirstIds(viewer)).toEqual(expectedIds);
  },
);

test.each([
  [{ activity: 'other' }, (user) => user.interests.some(({ activity }) => activity === 'other')],
  ...SKILLS.map((skill) => [
    { skill },
    (user) => user.interests.some((interest) => interest.skill === skill),
  ]),
  [
    { activity: 'run', skill: 'advanced' },
    (user) =>
      user.interests.some(({ activity, skill }) => activity === 'run' && skill === 'advanced'),
  ],
  [{ q: 'alex' }, (user) => user.displayName.startsWith('Alex')],
  [{ q: 'smi alex' }, (user) => user.displayName === 'Alex Smith'],
  [{ q: 'z' }, (user) => user.displayName.startsWith('Zoë')],
  [{ q: "O'BRIEN zoe" }, (user) => user.displayName === 'Zoë O’Brien'],
  [{ q: '%' }, () => true],
  [{ area: 'leeds' }, (user) => user.areaName.includes('Leeds')],
  [{ area: 'heading' }, (user) => user.areaName.includes('Headingley')],
  [{ goal: 'unwind' }, (user) => toLowerCase(user.goals).includes('unwind')],
  [
    { q: 'alex', area: 'leeds', goal: 'Unwind' },
    (user) =>
      user.displayName.startsWith('Alex') &&
      user.areaName.includes('Leeds') &&
      toLowerCase(user.goals).includes('unwind'),
  ],
  [{ goal: 'RUN A 10K' }, (user) => user.goals.includes('Run a 10K')],
])('the filter %j matches a brute force', async (filters, isMatch) => {
  const expectedIds = rankByBruteForce(reader, users.filter(isMatch)).slice(0, COMPARED_COUNT);

  expect(expectedIds).not.toEqual([]);
  expect(await listFirstIds(reader, filters)).toEqual(expectedIds);
});

test.each(['no interests', 'one interest'])(
  'the filter for an activity that a reader with %s lacks matches a brute force',
  async (description) => {
    const viewer = readers[description];
    const matches = users.filter((user) =>
      user.interests.some(({ activity }) => activity === 'other'),
    );
    const expectedIds = rankByBruteForce(viewer, matches).slice(0, COMPARED_COUNT);

    expect(expectedIds).toHaveLength(COMPARED_COUNT);
    expect(await listFirstIds(viewer, { activity: 'other' })).toEqual(expectedIds);
  },
);

test('a name that no one has gives an empty list', async () => {
  expect(await listFirstIds(reader, { q: 'quentin' })).toEqual([]);
});

test('the next best matches replace those who are connected or blocked', async () => {
  const viewer = await addSession(server, users[0]);
  const [connectedId, blockedId, ...expectedIds] = rankByBruteForce(viewer, users);

  await connectUsers(viewer, await addSession(server, { id: connectedId }));
  await blockUser(viewer, { id: blockedId });

  const { items } = await viewer.api.listPeople();
  expect(items.map(({ id }) => id)).toEqual(expectedIds.slice(0, PAGE_SIZE));
});

test('a weak match follows more than a page of fellow members', async () => {
  const perth = { homeLat: -31.95, homeLon: 115.86 };
  const viewer = await createUser(server, perth);
  const members = await Promise.all(range(PAGE_SIZE + 1).map(() => createUser(server, perth)));
  await joinCommunity(await createCommunity(viewer), members);
  const weakMatch = await createUser(server, { ...perth, interests: [] });

  const people = await listAllItems(viewer.api.listPeople);

  expect(people.at(-1).id).toBe(weakMatch.id);
});

test('a cursor shows nothing of the rank at which it continues', async () => {
  const pages = await Promise.all(Object.values(readers).map(({ api }) => api.listPeople()));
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

  await expect(reader.api.listPeople({ query: { cursor } })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});
