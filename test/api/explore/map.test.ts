import { createBoundsAround, toBboxParameter } from '@turnout/domain/geo/bounding-box.ts';
import { addHours } from 'date-fns/addHours';
import { afterAll, describe, expect, test } from 'vitest';
import { createCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);
const viewer = await createUser(server);

let areaCount = 0;

/** A box that no other test uses, and the fields of an event at its center in two hours. */
function createArea() {
  const center = { lat: 40, lon: ++areaCount };
  const startAt = addHours(server.clock.getNow(), 2).toISOString();
  return {
    bbox: toBboxParameter(createBoundsAround(center, 5000)),
    fields: { ...center, startAt },
  };
}

async function listPins(bbox) {
  const { items } = await viewer.api.listMapPins({ query: { bbox } });
  return items;
}

describe.each(['listEventsInBounds', 'listMapPins'])('%s', (endpointName) => {
  async function listIds(bbox, user = viewer) {
    const { items } = await user.api[endpointName]({ query: { bbox } });
    return items.map(({ id }) => id);
  }

  test('shows an event as soon as it is published', async () => {
    const { bbox, fields } = createArea();
    const { id } = await createDraftEvent(host, fields);
    expect(await listIds(bbox)).toEqual([]);
    await host.api.publishEvent({ params: { id } });
    expect(await listIds(bbox)).toEqual([id]);
  });

  test('omits an event outside the box', async () => {
    const { bbox, fields } = createArea();
    await createPublishedEvent(host, { ...fields, lat: fields.lat + 0.1 });
    expect(await listIds(bbox)).toEqual([]);
  });

  test('hides an invite-only event from an outsider', async () => {
    const { bbox, fields } = createArea();
    const { id } = await createPublishedEvent(host, { ...fields, visibility: 'invite' });
    expect(await listIds(bbox, host)).toEqual([id]);
    expect(await listIds(bbox)).toEqual([]);
  });

  test('omits a cancelled event', async () => {
    const { bbox, fields } = createArea();
    const { id } = await createPublishedEvent(host, fields);
    await host.api.cancelEvent({ params: { id }, body: {} });
    expect(await listIds(bbox)).toEqual([]);
  });

  test('shows a series once, as its first date', async () => {
    const { bbox, fields } = createArea();
    const recurrence = { everyWeeks: 1, count: 3 };
    const { id } = await createPublishedEvent(host, { ...fields, recurrence });
    expect(await listIds(bbox)).toEqual([id]);
  });

  test('shows the next date of a series once the first has ended', async () => {
    const { bbox, fields } = createArea();
    const recurrence = { everyWeeks: 1, count: 3 };
    const { id } = await createPublishedEvent(host, { ...fields, recurrence });
    const { items: dates } = await host.api.listEventDates({ params: { id } });
    await server.advanceClock({ hours: 3, minutes: 1 });
    expect(await listIds(bbox)).toEqual([dates[1].id]);
  });

  test('covers both sides of the antimeridian', async () => {
    const { fields } = createArea();
    const lat = areaCount;
    const western = await createPublishedEvent(host, { ...fields, lat, lon: 179.5 });
    const eastern = await createPublishedEvent(host, { ...fields, lat, lon: -179.5 });
    const ids = await listIds(`179,${lat - 0.5},-179,${lat + 0.5}`);
    expect(ids.toSorted()).toEqual([western.id, eastern.id].toSorted());
  });

  test('refuses a malformed box', async () => {
    await expect(listIds('1,2,3')).rejects.toMatchObject({
      fields: { bbox: 'bbox must be four numbers: west,south,east,north' },
    });
  });
});

test('the list pages through every event, soonest first', async () => {
  const { bbox, fields } = createArea();
  const events = await Promise.all(
    Array.from({ length: 25 }, (_value, index) =>
      createPublishedEvent(host, {
        ...fields,
        startAt: addHours(fields.startAt, index).toISOString(),
      }),
    ),
  );
  const firstPage = await viewer.api.listEventsInBounds({ query: { bbox } });
  const lastPage = await viewer.api.listEventsInBounds({
    query: { bbox, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
    events.map(({ id }) => id),
  );
});

test('a cluster separates into pins when the map zooms in', async () => {
  const { bbox, fields } = createArea();
  await createPublishedEvent(host, fields);
  await createPublishedEvent(host, { ...fields, lat: fields.lat + 0.002 });
  expect(await listPins(bbox)).toMatchObject([{ kind: 'cluster', count: 2 }]);
  const closeBbox = toBboxParameter(createBoundsAround(fields, 500));
  expect(await listPins(closeBbox)).toMatchObject([{ kind: 'event' }, { kind: 'event' }]);
});

test("events at the same coordinates are listed by their cluster's bounds", async () => {
  const { bbox, fields } = createArea();
  const preciseFields = { ...fields, lat: 40.001234567, lon: fields.lon + 0.007654321 };
  await createPublishedEvent(host, preciseFields);
  await createPublishedEvent(host, preciseFields);
  const [cluster] = await listPins(bbox);
  const query = { bbox: toBboxParameter(cluster.bounds) };
  expect((await viewer.api.listEventsInBounds({ query })).items).toHaveLength(2);
});

test('a subnormal coordinate does not break the map of the world', async () => {
  const { id } = await createCommunity(host, { lat: Number.MIN_VALUE, lon: -120 });
  expect(await listPins('-180,-85,180,85')).toContainEqual(expect.objectContaining({ id }));
});
