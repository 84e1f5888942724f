import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { getHome } from '@turnout/domain/users/home.ts';
import { range, sortBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createCommunity } from '../../support/communities.ts';
import { listAllItems } from '../../support/paging.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount, createUser } from '../../support/users.ts';

const MUNICH = { lat: 48.14, lon: 11.58 };
const MUNICH_BBOX = '11.5,48.1,11.7,48.2';

const server = await startTestServer();
afterAll(server.close);
const user = await createUser(server);
const owner = await createUser(server);
await createCommunity(owner, {
  name: "St John's Yoga",
  activities: ['yoga'],
  lat: 53.96,
  lon: -1.08,
});
await createCommunity(owner, { name: 'Roundhay Runners', activities: ['run', 'walk'] });
await createCommunity(owner, {
  name: 'Läufer München',
  areaLabel: 'Bootshaus Isarkanal, Munich',
  ...MUNICH,
});

async function listNames(query, viewer = user) {
  const communities = await listAllItems(viewer.api.listCommunities, { query });
  return communities.map(({ name }) => name);
}

test('the default list has the communities within 50 km, nearest first', async () => {
  expect(await listNames({})).toEqual(['Roundhay Runners', "St John's Yoga"]);
});

test.each([
  [{ activity: 'walk' }, ['Roundhay Runners']],
  [{ distanceKm: 10 }, ['Roundhay Runners']],
  [{ bbox: MUNICH_BBOX }, ['Läufer München']],
  [{ q: 'r' }, ['Roundhay Runners']],
  [{ q: ' runners  ROUND ' }, ['Roundhay Runners']],
  [{ q: 'laufer munchen' }, ['Läufer München']],
  [{ q: 'johns' }, ["St John's Yoga"]],
  [{ q: 'john’s' }, ["St John's Yoga"]],
  [{ q: 'rounders' }, []],
  [{ q: 'laufer', distanceKm: 50 }, []],
])('the filter %j selects %j', async (query, expectedNames) => {
  expect(await listNames(query)).toEqual(expectedNames);
});

test('a user with no home can search by name', async () => {
  expect(await listNames({ q: 'yoga' }, await createAccount(server))).toEqual(["St John's Yoga"]);
});

test('pages cover communities at equal distances exactly once', async () => {
  const localUser = await createUser(server, { homeLat: -33.87, homeLon: 151.21 });
  const names = Array.from({ length: 23 }, (_value, index) => `Club ${index}`);
  for (const [index, name] of names.entries()) {
    await createCommunity(localUser, { name, lat: -33.9 + (index % 2) / 7, lon: 151.2 });
  }

  expect((await listNames({}, localUser)).toSorted()).toEqual(names.toSorted());
});

test('pages are in order of distance where a degree of longitude is short', async () => {
  const localUser = await createUser(server, { homeLat: 75, homeLon: 30 });
  const home = getHome(await localUser.api.getMe());
  const communities = range(25).map((index) => ({
    name: `Polar club ${index}`,
    lat: home.lat + (index % 2 === 0 ? index / 100 : 0),
    lon: home.lon + (index % 2 === 0 ? 0 : index / 50),
  }));
  for (const community of communities) await createCommunity(localUser, community);
  const nearestFirst = sortBy(communities, [(community) => computeDistanceM(home, community)]);

  const names = await listNames({ q: 'polar' }, localUser);

  expect(names).toEqual(nearestFirst.map(({ name }) => name));
});

test('pages are in order of distance across the antimeridian', async () => {
  const localUser = await createUser(server, { homeLat: -17, homeLon: 179.9 });
  const home = getHome(await localUser.api.getMe());
  const communities = range(25).map((index) => ({
    name: `Island club ${index}`,
    lat: home.lat,
    lon: index < 23 ? home.lon - index : -180 + index / 100,
  }));
  for (const community of communities) await createCommunity(localUser, community);
  const nearestFirst = sortBy(communities, [(community) => computeDistanceM(home, community)]);

  const names = await listNames({ q: 'island' }, localUser);

  expect(names).toEqual(nearestFirst.map(({ name }) => name));
});

test('a community has a pin on the map', async () => {
  const { items } = await user.api.listMapPins({ query: { bbox: MUNICH_BBOX } });

  expect(items).toMatchObject([{ kind: 'community', name: 'Läufer München', activity: 'run' }]);
});

test("a community's area is found by place search", async () => {
  const { items } = await user.api.searchPlaces({ query: { q: 'bootshaus isar' } });

  expect(items[0]).toMatchObject({ label: 'Bootshaus Isarkanal, Munich', ...MUNICH });
});
