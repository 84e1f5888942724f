import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestApiClient } from '../../support/api-client.ts';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount, createUser } from '../../support/users.ts';
import { buildCommunityRow } from './random-data.ts';

const YORK = { lat: 53.959, lon: -1.082 };
const HARROGATE = { lat: 53.99, lon: -1.54 };

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.db.deleteFrom('events').execute());
const host = await createUser(server);
const runner = await createUser(server);

async function listEvents(user, query = {}) {
  return (await user.api.listFeed({ query })).items.map((item) => item.event);
}

async function listTitles(user, query) {
  return (await listEvents(user, query)).map((event) => event.title);
}

function createApiAt(user, position) {
  return createTestApiClient(server, user.token, position);
}

async function createCommunityEvent(member, fields) {
  const communityId = randomUUID();
  const joinedAt = new Date();
  await server.db.insertInto('threads').values({ id: communityId, kind: 'community' }).execute();
  await server.db
    .insertInto('communities')
    .values(buildCommunityRow(communityId, joinedAt))
    .execute();
  await server.db
    .insertInto('memberships')
    .values([
      { communityId, userId: host.id, role: 'host', joinedAt },
      { communityId, userId: member.id, role: 'member', joinedAt },
    ])
    .execute();
  return createPublishedEvent(host, { ...fields, communityId });
}

test('interests and distance rank events without filtering them', async () => {
  await createPublishedEvent(host, { title: 'Far yoga', activity: 'yoga', ...HARROGATE });
  await createPublishedEvent(host, { title: 'Near yoga', activity: 'yoga' });
  await createPublishedEvent(host, { title: 'Near advanced run', level: 'advanced' });
  await createPublishedEvent(host, { title: 'Far run', level: 'intermediate', ...HARROGATE });
  await createPublishedEvent(host, { title: 'Near run', level: 'all' });

  expect(await listTitles(runner)).toEqual([
    'Near run',
    'Far run',
    'Near advanced run',
    'Near yoga',
    'Far yoga',
  ]);
});

test('an event beyond 25 km appears only with a greater distance', async () => {
  await createPublishedEvent(host, { title: 'York run', ...YORK });

  expect(await listTitles(runner)).toEqual([]);
  expect(await listTitles(runner, { distanceKm: 50 })).toEqual(['York run']);
});

test("a community's event appears to a member at any distance until one is chosen", async () => {
  await createCommunityEvent(runner, { title: 'Club trip', ...YORK });

  expect(await listTitles(runner)).toEqual(['Club trip']);
  expect(await listTitles(runner, { distanceKm: 25 })).toEqual([]);
});

test('an invite-only event appears only to its host and invitees', async () => {
  const invitee = await createUser(server);
  const event = await createCommunityEvent(runner, { title: 'Private run', visibility: 'invite' });
  await server.db
    .insertInto('registrations')
    .values({
      eventId: event.id,
      userId: invitee.id,
      status: 'invited',
      isInvited: true,
      createdAt: new Date(),
    })
    .execute();

  expect(await listTitles(host)).toEqual(['Private run']);
  expect(await listTitles(invitee)).toEqual(['Private run']);
  expect(await listTitles(runner)).toEqual([]);
});

test('a draft is absent even for its host', async () => {
  await createDraftEvent(host);

  expect(await listTitles(host)).toEqual([]);
});

test('a series appears once, as its first date within the chosen dates', async () => {
  const { id } = await createPublishedEvent(host, { recurrence: { everyWeeks: 1, count: 4 } });
  const { items: dates } = await host.api.listEventDates({ params: { id } });

  expect(await listEvents(runner)).toMatchObject([{ id: dates[0].id }]);
  expect(await listEvents(runner, { from: dates[2].startAt })).toMatchObject([{ id: dates[2].id }]);
});

test('the feed is centred on home when the request has no position', async () => {
  expect((await runner.api.listFeed()).centerName).toBe('Leeds');
});

test("the feed is centred on the device's position when the request has one", async () => {
  await createPublishedEvent(host, { title: 'York run', ...YORK });

  expect(await createApiAt(runner, YORK).listFeed()).toMatchObject({
    centerName: 'York',
    items: [{ kind: 'event', event: { title: 'York run' } }],
  });
});

test('a user with no home or position gets only their own events', async () => {
  const newcomer = await createAccount(server);
  await createPublishedEvent(host, { title: 'Other run' });
  await createPublishedEvent(newcomer, { title: 'Own run' });

  expect(await listTitles(newcomer)).toEqual(['Own run']);
});

test.each([
  ['distanceKm', 0.5],
  ['distanceKm', 51],
  ['distanceKm', 'far'],
  ['activity', 'chess'],
  ['from', 'tomorrow'],
  ['cursor', 'invalid'],
])('%s=%s is refused with an error that names the parameter', async (name, value) => {
  await expect(runner.api.listFeed({ query: { [name]: value } })).rejects.toMatchObject({
    fields: { [name]: expect.any(String) },
  });
});
