import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { addConnection, connectUsers, getPerson } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const HEADINGLEY = { homeLat: 53.82, homeLon: -1.58, homeLabel: '12 Acacia Road' };
const LONDON = { homeLat: 51.51, homeLon: -0.13 };

const server = await startTestServer();
afterAll(server.close);
const reader = await createUser(server);

async function findSuggestion(user, query, viewer = reader) {
  const people = await listAllItems(viewer.api.listPeople, { query });
  return people.find((person) => person.id === user.id);
}

test('a suggestion has a gazetteer area and a reason, and nothing else of home or rank', async () => {
  const user = await createUser(server, HEADINGLEY);

  expect(await findSuggestion(user)).toEqual({
    id: user.id,
    displayName: 'Test User',
    photoUrl: null,
    areaName: 'Headingley, Leeds',
    connectionStatus: 'none',
    interests: user.interests,
    goals: [],
    reason: 'Both run',
  });
});

test('a profile of the greatest size is suggested', async () => {
  // Each character takes three bytes and none repeats, so PostgreSQL cannot compress them.
  const goals = range(10).map((goalIndex) =>
    String.fromCodePoint(...range(60).map((index) => 0x4e00 + 31 * (goalIndex * 60 + index))),
  );
  // Each of these normalises to several letters.
  const displayName = String.fromCodePoint(...range(0x3300, 0x3300 + 50));

  expect(await findSuggestion(await createUser(server, { displayName, goals }))).toBeDefined();
});

test('someone in another city is not suggested', async () => {
  expect(await findSuggestion(await createUser(server, LONDON))).toBeUndefined();
});

test('a fellow member is suggested at any distance', async () => {
  const user = await createUser(server, LONDON);
  await joinCommunity(await createCommunity(user), [reader]);
  await joinCommunity(await createCommunity(user), [reader]);

  expect(await findSuggestion(user)).toMatchObject({ reason: 'Both run · 2 shared communities' });
});

test('a neighbour across the antimeridian is suggested', async () => {
  const viewer = await createUser(server, { homeLat: -16.8, homeLon: 179.98 });
  const user = await createUser(server, { homeLat: -16.8, homeLon: -179.98 });

  expect(await findSuggestion(user, {}, viewer)).toBeDefined();
});

test.each([
  [{ q: 'zoe' }, true],
  [{ q: " O'BRI  Zo" }, true],
  [{ q: 'rien' }, false],
  [{ q: 'z_e' }, false],
  [{ area: 'heading' }, true],
  [{ area: 'Leeds' }, true],
  [{ area: 'Acacia' }, false],
  [{ goal: 'run a 10k' }, true],
  [{ goal: 'Unwind' }, false],
])('whether the filter %j finds Zoë O’Brien is %s', async (filters, isExpected) => {
  const user = await createUser(server, {
    ...HEADINGLEY,
    displayName: 'Zoë O’Brien',
    goals: ['Run a 10K'],
  });

  expect((await findSuggestion(user, filters)) !== undefined).toBe(isExpected);
});

test('turning location sharing off hides the area, from its filter too', async () => {
  const user = await createUser(server, HEADINGLEY);

  await user.api.updateMe({ body: { sharesLocation: false } });

  expect(await findSuggestion(user)).toMatchObject({ areaName: null });
  expect(await findSuggestion(user, { area: 'Headingley' })).toBeUndefined();
});

test('an undiscoverable fellow member is not suggested, even by name', async () => {
  const user = await createUser(server, { displayName: 'Quiet' });
  await joinCommunity(await createCommunity(user), [reader]);

  await user.api.updateMe({ body: { isDiscoverable: false } });

  expect(await findSuggestion(user, { q: 'Quiet' })).toBeUndefined();
});

test("only connections see an undiscoverable user's area", async () => {
  const user = await createUser(server, { ...HEADINGLEY, isDiscoverable: false });
  const friend = await createUser(server);
  await connectUsers(friend, user);

  expect((await getPerson(reader, user)).areaName).toBeNull();
  expect((await getPerson(friend, user)).areaName).toBe('Headingley, Leeds');
});

test('a connection is no longer suggested', async () => {
  const user = await createUser(server);

  await connectUsers(reader, user);

  expect(await findSuggestion(user)).toBeUndefined();
});

test("a profile has the person's counters and achievements", async () => {
  const [user, friend] = await createUsers(server, 2);
  await connectUsers(user, friend);
  await createPublishedEvent(user);

  const { counters, achievements } = await reader.api.getPersonStats({
    params: { userId: user.id },
  });

  expect(counters.connections).toBe(1);
  expect(achievements).toHaveLength(1);
});

test("a connection's plans omit the events that the reader may not see", async () => {
  const [host, user] = await createUsers(server, 2);
  const publicEvent = await createPublishedEvent(host);
  await joinInOrder(publicEvent, [user]);
  await joinInOrder(await createPublishedEvent(user, { visibility: 'invite' }), [user]);
  await connectUsers(reader, user);

  const { items } = await reader.api.listPersonEvents({ params: { userId: user.id } });

  expect(items.map((event) => event.id)).toEqual([publicEvent.id]);
});

test("an unanswered request does not reveal a person's plans", async () => {
  const user = await createUser(server);
  await addConnection(reader, user);

  await expect(reader.api.listPersonEvents({ params: { userId: user.id } })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
