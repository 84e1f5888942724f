import { createBoundsAround, toBboxParameter } from '@turnout/domain/geo/bounding-box.ts';
import { getCellSize } from '@turnout/server/features/explore/clustering.ts';
import { loadGridCells } from '@turnout/server/features/explore/grid-cells.ts';
import { refreshMapTiles } from '@turnout/server/features/explore/tile-refresh.ts';
import { addHours } from 'date-fns/addHours';
import { mean, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listAllItems } from '../../support/paging.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createPointArbitrary, insertRandomData } from '../feed/random-data.ts';
import { createChangeArbitrary } from './random-changes.ts';
import { loadReferenceMap } from './reference-map.ts';

const now = new Date('2030-06-01T12:00:00Z');
/** From a street to the world. */
const VIEW_RADII_M = [500, 2_000, 5_000, 15_000, 50_000, 200_000, 2_000_000, 20_000_000];
const VIEWS_PER_RADIUS = 2;
const CHANGE_COUNT = 80;

function computeExpectedCells(pins, bounds) {
  const { width, height } = getCellSize(bounds);
  const pinsByCell = Map.groupBy(pins, ({ lat, lon }) =>
    [Math.floor(lon / width), Math.floor(lat / height)].join(),
  );
  return [...pinsByCell.values()].map((cellPins) => {
    const lats = cellPins.map((pin) => pin.lat);
    const lons = cellPins.map((pin) => pin.lon);
    return {
      count: cellPins.length,
      anyPinId: expect.toBeOneOf(cellPins.map((pin) => pin.id)),
      lat: expect.closeTo(mean(lats), 9),
      lon: expect.closeTo(mean(lons), 9),
      west: Math.min(...lons),
      south: Math.min(...lats),
      east: Math.max(...lons),
      north: Math.max(...lats),
    };
  });
}

const sortCells = (cells) => sortBy(cells, ['west', 'south']);
const toIds = (events) => events.map((event) => event.id);

describe.each([
  { area: 'London', center: { lat: 51.5, lon: -0.12 }, seed: 100 },
  { area: 'the equator at the antimeridian', center: { lat: 0, lon: 180 }, seed: 200 },
])('random data around $area matches a brute force', ({ center, seed }) => {
  let server, users, changeArbitrary;
  let nextSeed = seed;
  beforeAll(async () => {
    server = await startTestServer({ now });
    users = await insertRandomData(server, { center, now, seed });
    changeArbitrary = await createChangeArbitrary(server.db, { center, now, users });
    await applyRandomChanges();
  });
  afterAll(() => server.close());

  const drawSamples = (arbitrary, numRuns) =>
    fc.sample(arbitrary, { numRuns, seed: nextSeed++, unbiased: true });
  const refreshTiles = (refreshedAt = now) => refreshMapTiles({ db: server.db, now: refreshedAt });

  async function applyRandomChanges() {
    for (const query of await drawSamples(changeArbitrary, CHANGE_COUNT)) await query.execute();
  }

  async function drawViews() {
    const viewsByRadius = VIEW_RADII_M.map((radiusM) => {
      const viewCenter = createPointArbitrary(center, [radiusM]);
      const bounds = viewCenter.map((point) => createBoundsAround(point, radiusM));
      return drawSamples(fc.record({ user: fc.constantFrom(...users), bounds }), VIEWS_PER_RADIUS);
    });
    return (await Promise.all(viewsByRadius)).flat();
  }

  async function expectExactCells(readAt = now) {
    for (const { user, bounds } of await drawViews()) {
      const ctx = { db: server.db, userId: user.id, now: readAt };
      const { events, communities } = await loadReferenceMap(ctx, bounds);
      expect(sortCells(await loadGridCells(ctx, bounds))).toEqual(
        sortCells(computeExpectedCells([...events, ...communities], bounds)),
      );
    }
  }

  test('before the first refresh', async () => {
    await expectExactCells();
  });

  test('after a refresh', async () => {
    await refreshTiles();
    await expectExactCells();
  });

  test('with changes since the last refresh', async () => {
    await refreshTiles();
    await applyRandomChanges();
    await expectExactCells();
  });

  test('after changes have been refreshed', async () => {
    await refreshTiles();
    await applyRandomChanges();
    await refreshTiles();
    await expectExactCells();
  });

  test('after changes during concurrent refreshes', async () => {
    for (const query of await drawSamples(changeArbitrary, 20)) {
      await Promise.all([refreshTiles(), query.execute(), refreshTiles()]);
    }
    await expectExactCells();
  });

  test('in the list', async () => {
    for (const { user, bounds } of await drawViews()) {
      const { events } = await loadReferenceMap({ db: server.db, userId: user.id, now }, bounds);
      const query = { bbox: toBboxParameter(bounds) };
      expect(toIds(await listAllItems(user.api.listEventsInBounds, { query }))).toEqual(
        toIds(events),
      );
    }
  });

  test('with events that have ended since the last refresh', async () => {
    await refreshTiles();
    await expectExactCells(addHours(now, 25));
  });

  test('after ended events have been refreshed', async () => {
    const later = addHours(now, 49);
    await refreshTiles();
    await refreshTiles(later);
    await expectExactCells(later);
  });
});
