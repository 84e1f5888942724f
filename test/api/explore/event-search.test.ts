import { addDays } from 'date-fns/addDays';
import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const TITLE = "Women's café trailrunning";
const IN_LONDON = { lat: 51.5, lon: -0.12 };

const server = await startTestServer();
afterAll(server.close);
const [host, searcher] = await createUsers(server, 2);
await createPublishedEvent(host, { title: TITLE });

async function searchEvents(q) {
  return (await searcher.api.searchEvents({ query: { q } })).items;
}

test.each(['CAFE', 'trail wom', 'womens', 'women’s', 'café’s', 'trailrunning', 'ca'])(
  '"%s" finds the event',
  async (q) => {
    expect(await searchEvents(q)).toMatchObject([{ title: TITLE }]);
  },
);

test.each(['trailwalking', 'café yoga', '%%', "''"])('"%s" finds nothing', async (q) => {
  expect(await searchEvents(q)).toEqual([]);
});

test('nearby events come before distant ones that start sooner', async () => {
  const distant = await createPublishedEvent(host, { title: 'Tempo', ...IN_LONDON });
  const startAt = addDays(new Date(), 9).toISOString();
  const nearby = await createPublishedEvent(host, { title: 'Tempo', startAt });

  expect(await searchEvents('tempo')).toMatchObject([{ id: nearby.id }, { id: distant.id }]);
});

test('a series is found once, as its next date that is not cancelled', async () => {
  const recurrence = { everyWeeks: 1, count: 3 };
  const event = await createPublishedEvent(host, { title: 'Hill reps', recurrence });
  await host.api.cancelEvent({ params: event, body: {} });
  const { items: dates } = await host.api.listEventDates({ params: event });

  expect(await searchEvents('hill')).toMatchObject([{ id: dates[1].id }]);
});

test('long series far away do not crowd one another out', async () => {
  const fields = { title: 'Fartlek', recurrence: { everyWeeks: 1, count: 26 }, ...IN_LONDON };
  const hosts = await createUsers(server, 10);
  for (const seriesHost of hosts) await createPublishedEvent(seriesHost, fields);

  expect(await searchEvents('fartlek')).toHaveLength(hosts.length);
});
