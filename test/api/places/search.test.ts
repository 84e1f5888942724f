import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestApiClient } from '../../support/api-client.ts';
import { buildEventFields, createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount, createUser } from '../../support/users.ts';

const SYDNEY = { lat: -33.87, lon: 151.21 };

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);
const searcher = await createUser(server);

async function searchLabels(user, q) {
  const { items } = await user.api.searchPlaces({ query: { q } });
  return items.map(({ label }) => label);
}

describe('the gazetteer', () => {
  test('is searchable before onboarding', async () => {
    const account = await createAccount(server);
    const { items } = await account.api.searchPlaces({ query: { q: 'roundhay' } });
    expect(items[0]).toEqual({
      label: 'Roundhay Park, Leeds, United Kingdom',
      kind: 'park',
      lat: expect.closeTo(53.84),
      lon: expect.closeTo(-1.5),
    });
  });

  test.each([
    ['Europe/London', 'Headingley, Leeds, United Kingdom'],
    ['America/Winnipeg', 'Headingley, Manitoba, Canada'],
  ])('prefers a place in the time zone %s before onboarding', async (timeZone, expectedLabel) => {
    const account = await createAccount(server);
    const { items } = await account.api.searchPlaces({ query: { q: 'headingley', timeZone } });
    expect(items[0].label).toBe(expectedLabel);
  });

  test('ranks by distance from home', async () => {
    const user = await createUser(server, { homeLat: -31.95, homeLon: 115.86, homeLabel: 'Perth' });
    expect((await searchLabels(user, 'hyde park'))[0]).toBe('Hyde Park, Perth, Australia');
  });

  test('ranks by distance from the position when there is one', async () => {
    const { token } = await createUser(server, { sharesLocation: true });
    const api = createTestApiClient(server, token, SYDNEY);
    expect((await searchLabels({ api }, 'hyde park'))[0]).toBe('Hyde Park, Sydney, Australia');
  });

  test('names the area around a pin', async () => {
    const { area } = await searcher.api.findNearestArea({ body: { lat: 53.822, lon: -1.578 } });
    expect(area.label).toBe('Headingley, Leeds, United Kingdom');
  });

  test('labels a map, most prominent place first', async () => {
    const { items } = await searcher.api.listMapLabels({ query: { bbox: '-1.7,53.7,-1.4,53.9' } });
    expect(items[0]).toMatchObject({ name: 'Leeds', kind: 'town' });
  });
});

describe("an event's place", async () => {
  const placeLabel = 'Café Zoë’s Yard, Leeds';
  await createPublishedEvent(host, { placeLabel });

  test.each(['zo', "ZOE'S", 'yard cafe', 'zoes yard, leeds'])('is found by "%s"', async (query) => {
    expect(await searchLabels(searcher, query)).toContain(placeLabel);
  });

  test.each(["ZOE'S", 'cafe zoës y', 'zoes leeds'])(
    'is found by "%s" with no origin',
    async (query) => {
      expect(await searchLabels(await createAccount(server), query)).toContain(placeLabel);
    },
  );

  test.each([
    ['in', '20', 'Samplewick Green'],
    ['outside', '21', 'Restwick Green'],
  ])(
    'is found with no origin when its id is %s the sample',
    async (_relation, lastIdByte, label) => {
      const params = { id: randomUUID().slice(0, -2) + lastIdByte };
      await host.api.createEvent({ params, body: buildEventFields({ placeLabel: label }) });
      await host.api.publishEvent({ params });
      expect(await searchLabels(await createAccount(server), label)).toEqual([label]);
    },
  );

  test('is not found by its town alone', async () => {
    expect(await searchLabels(searcher, 'leeds')).not.toContain(placeLabel);
  });

  test('is listed once for several events', async () => {
    await createPublishedEvent(host, { placeLabel: 'Quibble Hall' });
    await createPublishedEvent(host, { placeLabel: 'Quibble Hall', lat: 53.811 });
    expect(await searchLabels(searcher, 'quibble')).toEqual(['Quibble Hall']);
  });

  test('does not repeat the gazetteer entry that it was copied from', async () => {
    const { items } = await searcher.api.searchPlaces({ query: { q: 'roundhay' } });
    for (const { label, lat, lon } of items) {
      await createPublishedEvent(host, { placeLabel: label, lat, lon });
    }
    expect(await searcher.api.searchPlaces({ query: { q: 'roundhay' } })).toMatchObject({ items });
  });
});

describe('privacy', () => {
  test("a draft's place is found by its host only", async () => {
    await createDraftEvent(host, { placeLabel: 'Draftwick Barn' });
    expect(await searchLabels(host, 'draftwick')).toEqual(['Draftwick Barn']);
    expect(await searchLabels(searcher, 'draftwick')).toEqual([]);
  });

  test("an invite-only event's place is hidden from an outsider", async () => {
    await createPublishedEvent(host, { placeLabel: '12 Hushwell Road', visibility: 'invite' });
    expect(await searchLabels(host, 'hushwell')).toEqual(['12 Hushwell Road']);
    expect(await searchLabels(searcher, 'hushwell')).toEqual([]);
  });
});

describe('the query', () => {
  test.each(['', '   ', '%', "'\\:*&|!(", '{"}', '🏃'])('"%s" finds nothing', async (query) => {
    expect(await searchLabels(searcher, query)).toEqual([]);
  });

  test('is refused above 200 characters', async () => {
    await expect(searchLabels(searcher, 'a'.repeat(201))).rejects.toMatchObject({
      fields: { q: 'Search can have at most 200 characters' },
    });
  });
});
