import { ACTIVITIES } from '@turnout/domain/interests/activity.ts';
import { SKILLS } from '@turnout/domain/interests/skill.ts';
import { MAX_SCANNED_SAMPLE_SIZE } from '@turnout/server/features/people/ranking.ts';
import { refreshMatchProfiles } from '@turnout/server/features/users/match-profile.ts';
import { keyBy, omit, range, zipObject } from 'es-toolkit';
import * as fc from 'fast-check';
import { createCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { addSession, createUser } from '../../support/users.ts';

// Everyone who lives around one of these is in the region of all the others there, and of no one else.
const CITY = { homeLat: 53.8, homeLon: -1.55, homeLabel: 'Leeds' };
export const TOWN = { homeLat: 53.75, homeLon: -0.2, homeLabel: 'Hedon' };

/**
 * One user in this many has an id that `is_in_sample` accepts. So the city is ranked as a large one,
 * and the first threshold fills only about half of the pages.
 */
const SAMPLING_INTERVAL = 5;
const USER_COUNT = 2 * MAX_SCANNED_SAMPLE_SIZE * SAMPLING_INTERVAL;
const COMMUNITY_INDEXES = range(5);
const EVENT_INDEXES = range(2);

/** `rare` once in `ratio` + 1 draws, and otherwise `common`. */
function mixArbitraries(common, rare, ratio) {
  return fc.oneof({ arbitrary: common, weight: ratio }, { arbitrary: rare, weight: 1 });
}

const userArbitrary = fc
  .record({
    id: fc.uuid({ version: 4 }),
    displayName: mixArbitraries(
      fc.constantFrom('Alex Smith', 'Alexandra Jones', 'Sam Smith'),
      fc.constantFrom('Zoë O’Brien', 'Zoë O’Briery'),
      100,
    ),
    center: mixArbitraries(fc.constant(CITY), fc.constant(TOWN), 20),
    latOffset: fc.integer({ min: -10, max: 10 }),
    lonOffset: fc.integer({ min: -15, max: 15 }),
    isDiscoverable: mixArbitraries(fc.constant(true), fc.constant(false), 30),
    interests: fc.uniqueArray(
      fc.record({ activity: fc.constantFrom(...ACTIVITIES), skill: fc.constantFrom(...SKILLS) }),
      { selector: ({ activity }) => activity, maxLength: 5 },
    ),
    goals: mixArbitraries(fc.subarray(['Unwind', 'Get fitter']), fc.constant(['Run a 10K']), 150),
    communityIndexes: mixArbitraries(fc.constant([]), fc.subarray(COMMUNITY_INDEXES), 1),
    eventIndexes: mixArbitraries(fc.constant([]), fc.subarray(EVENT_INDEXES), 4),
  })
  .map(({ center, latOffset, lonOffset, ...user }) => ({
    ...user,
    homeLat: center.homeLat + latOffset / 100,
    homeLon: center.homeLon + lonOffset / 100,
    homeLabel: center.homeLabel,
  }));

/** Seeded users. Each of `readerProfiles` overrides the fields of one more, who is signed in. */
export async function createPopulation(server, readerProfiles) {
  const readerOverrides = Object.values(readerProfiles);
  const samples = await fc.sample(userArbitrary, {
    seed: 4,
    numRuns: USER_COUNT + readerOverrides.length,
    unbiased: true,
  });
  const users = samples.map((user, index) => ({
    ...user,
    id: index % SAMPLING_INTERVAL === 0 ? `${user.id.slice(0, -2)}00` : user.id,
    ...readerOverrides[index - USER_COUNT],
  }));
  await insertProfiles(server, users);
  await insertMembershipsAndRegistrations(server, users);

  const areas = await server.db
    .selectFrom('matchProfiles')
    .select(['userId', 'areaName'])
    .execute();
  const areasByUserId = keyBy(areas, (area) => area.userId);
  const readers = await Promise.all(
    users.slice(USER_COUNT).map((user) => addSession(server, user)),
  );
  return {
    users: users.map((user) => ({ ...user, areaName: areasByUserId[user.id].areaName })),
    readers: zipObject(Object.keys(readerProfiles), readers),
  };
}

async function insertProfiles({ db, clock }, users) {
  const userRows = users.map((user) => ({
    ...omit(user, ['interests', 'communityIndexes', 'eventIndexes']),
    email: `${user.id}@example.com`,
    createdAt: clock.getNow(),
  }));
  const interestRows = users.flatMap(({ id, interests }) =>
    interests.map((interest) => ({ ...interest, userId: id })),
  );
  const userIds = users.map((user) => user.id);
  await db.insertInto('users').values(userRows).execute();
  await db.insertInto('interests').values(interestRows).execute();
  await refreshMatchProfiles({ db }, userIds);
}

async function insertMembershipsAndRegistrations(server, users) {
  const host = await createUser(server, { isDiscoverable: false });
  const communities = await Promise.all(COMMUNITY_INDEXES.map(() => createCommunity(host)));
  const events = await Promise.all(
    EVENT_INDEXES.map(() => createPublishedEvent(host, { capacity: 500 })),
  );
  const now = server.clock.getNow();
  const memberships = users.flatMap(({ id: userId, communityIndexes }) =>
    communityIndexes.map((index) => ({
      userId,
      communityId: communities[index].id,
      role: 'member',
      joinedAt: now,
    })),
  );
  const registrations = users.flatMap(({ id: userId, eventIndexes }) =>
    eventIndexes.map((index) => ({
      userId,
      eventId: events[index].id,
      status: 'going',
      createdAt: now,
    })),
  );
  await server.db.insertInto('memberships').values(memberships).execute();
  await server.db.insertInto('registrations').values(registrations).execute();
}
