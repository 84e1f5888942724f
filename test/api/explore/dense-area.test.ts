import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

// The area has enough events for its lists to start from the soonest ones.
const EVENT_COUNT = 75;
const bbox = '-2,53.6,-1.1,54';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);
const viewer = await createUser(server);
const events = await Promise.all(
  range(EVENT_COUNT).map((index) =>
    createPublishedEvent(host, {
      title: index === EVENT_COUNT - 1 ? 'Moonlight run' : 'Park run',
      startAt: addHours(server.clock.getNow(), 2 + index).toISOString(),
      visibility: index < 25 ? 'invite' : 'public',
    }),
  ),
);
const publicEvents = events.filter((event) => event.visibility === 'public');
const toIds = (items) => items.map(({ id }) => id);

async function listIds(user) {
  return toIds(await listAllItems(user.api.listEventsInBounds, { query: { bbox } }));
}

test('the pages of a dense area hold every event once, in start order', async () => {
  expect(await listIds(host)).toEqual(toIds(events));
});

test('the list is complete when most of the soonest events are hidden', async () => {
  expect(await listIds(viewer)).toEqual(toIds(publicEvents));
});

test('a search for a common word finds the soonest visible events', async () => {
  const { items } = await viewer.api.searchEvents({ query: { q: 'run' } });
  expect(toIds(items)).toEqual(toIds(publicEvents.slice(0, 30)));
});

test('a search for a rare word finds its event', async () => {
  const { items } = await viewer.api.searchEvents({ query: { q: 'moonlight' } });
  expect(toIds(items)).toEqual([events.at(-1).id]);
});

test('a search from far away for a common word finds the soonest visible events', async () => {
  const distantUser = await createUser(server, { homeLat: -33.87, homeLon: 151.21 });
  const { items } = await distantUser.api.searchEvents({ query: { q: 'run' } });
  expect(toIds(items)).toEqual(toIds(publicEvents.slice(0, 30)));
});
