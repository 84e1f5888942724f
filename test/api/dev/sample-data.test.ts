import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EVENTS } from '../../../dev/sample-data/fixtures/events.ts';
import { loadSampleData } from '../../../dev/sample-data/load.ts';
import { signInByCode, STRONG_PASSWORD } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const ALL_TITLES = new Set(EVENTS.map(({ title }) => title));

let server;
let users;
// A load takes seconds, so the tests share one server and run in the order of the loads.
beforeAll(async () => {
  // A month later, Leeds is on summer time.
  server = await startTestServer({ now: '2027-03-10T12:00:00Z' });
  users = await loadSamples();
});
afterAll(() => server.close());

function loadSamples() {
  return loadSampleData({
    serverUrl: server.url,
    mailbox: server.mailbox,
    now: server.clock.getNow(),
  });
}

async function listFeedEvents(user, cursor) {
  const { items, nextCursor } = await user.api.listFeed({ query: { cursor } });
  const events = items.filter(({ kind }) => kind === 'event').map(({ event }) => event);
  return nextCursor ? [...events, ...(await listFeedEvents(user, nextCursor))] : events;
}

async function countRows() {
  const tables = ['users', 'events', 'registrations', 'notifications'];
  const rowLists = await Promise.all(
    tables.map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  return rowLists.map((rows) => rows.length);
}

test('the printed sample accounts have what their summaries promise', async () => {
  const mayaInbox = await users.maya.api.listNotifications();
  const tomDrafts = await users.tom.api.listMyEvents({ query: { list: 'drafts' } });
  const priyaEvents = await users.priya.api.listMyEvents({ query: { list: 'upcoming' } });

  expect(mayaInbox.items.map(({ kind }) => kind)).toContain('waitlist-promoted');
  expect(tomDrafts.items).toHaveLength(1);
  expect(priyaEvents.items.map((event) => event.registration.waitlistPosition)).toContain(1);
});

describe("a second load, after a developer's changes", () => {
  let cancelledEvent;
  let rowCounts;
  let reloadedUsers;

  beforeAll(async () => {
    const { items } = await users.ruth.api.listMyEvents({ query: { list: 'upcoming' } });
    const params = { id: items.find(({ isHost }) => isHost).id };
    cancelledEvent = await users.ruth.api.cancelEvent({ params, body: {} });
    await signInByCode(server, 'maya@example.com', STRONG_PASSWORD);
    rowCounts = await countRows();
    reloadedUsers = await loadSamples();
  });

  test('adds nothing', async () => {
    expect(await countRows()).toEqual(rowCounts);
  });

  test('keeps a cancellation', async () => {
    const event = await users.ruth.api.getEvent({ params: { id: cancelledEvent.id } });
    expect(event.status).toBe('cancelled');
  });

  test('signs in to a sample account whose password was changed', () => {
    expect(reloadedUsers.maya.id).toBe(users.maya.id);
  });
});

test('a load a month later puts every sample event back in the feed, at its local time', async () => {
  await server.advanceClock({ months: 1 });

  const { maya } = await loadSamples();

  const events = await listFeedEvents(maya);
  expect(new Set(events.map(({ title }) => title))).toEqual(ALL_TITLES);
  expect(events.find(({ title }) => title === 'New to Leeds lunch').startAt).toBe(
    '2027-04-10T11:00:00.000Z',
  );
});
