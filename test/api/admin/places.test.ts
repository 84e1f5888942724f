import { Readable } from 'node:stream';
import { readGeoNames } from '@turnout/server/admin/places/geonames.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runAdminOnFile } from '../../support/admin.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount, createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const searcher = await createUser(server);

function importPlaces(fileName, content) {
  return runAdminOnFile(server, ['places', 'import'], fileName, content);
}

async function searchLabels(q, user = searcher) {
  const { items } = await user.api.searchPlaces({ query: { q } });
  return items.map(({ label }) => label);
}

function buildGeoNamesLine(name, featureCode, lat, lon, { country = 'GB', population = 0 } = {}) {
  return `1\t${name}\t\t\t${lat}\t${lon}\tL\t${featureCode}\t${country}\t\t\t\t\t\t${population}\t\t0\tEurope/London\t2020-01-01\n`;
}

function buildFeature(properties, geometry = { type: 'Point', coordinates: [-1.56, 53.81] }) {
  return { type: 'Feature', properties, geometry };
}

function buildGeoJson(features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('a GeoNames dump', () => {
  const dump =
    buildGeoNamesLine('Zéphyr Fields', 'PRK', 53.81, -1.56) +
    buildGeoNamesLine('Zéphyr Fields', 'PRK', 53.96, -1.08) +
    buildGeoNamesLine('Roundhay Park', 'PRK', 53.84, -1.5) +
    buildGeoNamesLine('Zéphyr Hotel', 'HTL', 53.8, -1.55);
  let result;
  beforeAll(async () => {
    result = await importPlaces('GB.txt', dump);
  });

  test('reports its progress and counts', () => {
    expect(result.stderr).toContain('Read 100% (4 records)');
    expect(result.stdout).toMatch(/^2 added, 1 already known, 1 skipped/);
  });

  test('is searchable in a running server, nearest first', async () => {
    expect(await searchLabels('zephyr fi')).toEqual([
      'Zéphyr Fields, Leeds, United Kingdom',
      'Zéphyr Fields, York, United Kingdom',
    ]);
  });

  test('is searchable by its first letters', async () => {
    expect(await searchLabels('ze')).toContain('Zéphyr Fields, Leeds, United Kingdom');
  });

  test('is searchable by name and town before onboarding', async () => {
    expect(await searchLabels('zephyr fields, york', await createAccount(server))).toEqual([
      'Zéphyr Fields, York, United Kingdom',
    ]);
  });

  test('adds nothing when imported again', async () => {
    expect((await importPlaces('GB.txt', dump)).stdout).toMatch(/^0 added, 3 already known/);
  });

  test('can have the quotes and decimal commas of a spreadsheet', async () => {
    await importPlaces('GB.txt', buildGeoNamesLine('"Yarrow Mead"', '"PRK"', '53,81', '-1,56'));
    expect(await searchLabels('yarrow mead')).toEqual(['Yarrow Mead, Leeds, United Kingdom']);
  });

  test('names a truncated line', async () => {
    const { stderr } = await importPlaces('GB.txt', `${dump}5\tCut off`);
    expect(stderr).toContain('Line 5 has 2 of the 19');
  });
});

describe('a GeoNames cell that a spreadsheet reformatted', () => {
  function readTown(cells) {
    const line = buildGeoNamesLine('Otley', 'PPL', 53.9, -1.69, cells);
    return Array.fromAsync(readGeoNames(Readable.from([line])));
  }

  test.each(['12,000', '12.000', '12\u202f000', "12'000", '12000.0', '12.000,00', '1.20E+04'])(
    'gives the population %s as 12000',
    async (population) => {
      expect(await readTown({ population })).toMatchObject([{ population: 12_000 }]);
    },
  );

  test('gives a lower-case country code in capitals', async () => {
    expect(await readTown({ country: 'gb' })).toMatchObject([{ countryCode: 'GB' }]);
  });

  test.each([
    [{ population: '12k' }, 'Line 1: population "12k"'],
    [{ country: 'GBR' }, 'Line 1: country code "GBR"'],
  ])('is named when it is %o', async (cells, expectedMessage) => {
    await expect(readTown(cells)).rejects.toThrow(expectedMessage);
  });
});

describe('an OpenStreetMap export', () => {
  const ring = [
    [-1.561, 53.809],
    [-1.559, 53.809],
    [-1.56, 53.811],
    [-1.561, 53.809],
  ];
  beforeAll(async () => {
    const features = [
      buildFeature(
        { name: 'Quillon Park', leisure: 'park' },
        { type: 'Polygon', coordinates: [ring] },
      ),
      buildFeature({ name: 'Quillon park', leisure: 'park' }),
      buildFeature({ name: 'Quillon Courts', other_tags: '"leisure"=>"pitch"' }),
      buildFeature({ tags: { name: 'Quillon Hill', place: 'suburb' } }),
      buildFeature({ name: 'Quillon Garden', leisure: 'garden', access: 'private' }),
      buildFeature(null),
    ];
    await importPlaces('export.geojson', buildGeoJson(features));
  });

  test('adds a park that is both an outline and a point once', async () => {
    expect(await searchLabels('quillon park')).toEqual(['Quillon Park, Leeds, United Kingdom']);
  });

  test.each([
    ['hstore', 'Quillon Courts'],
    ['nested', 'Quillon Hill'],
  ])('can have %s tags', async (_form, name) => {
    expect(await searchLabels(name)).toEqual([`${name}, Leeds, United Kingdom`]);
  });

  test('omits a private place', async () => {
    expect(await searchLabels('quillon garden')).toEqual([]);
  });

  test('is refused whole when a feature has projected coordinates', async () => {
    const projectedPoint = { type: 'Point', coordinates: [429_000, 434_000] };
    const features = [
      buildFeature({ name: 'Xyst Park', leisure: 'park' }),
      buildFeature({ name: 'Grid Park', leisure: 'park' }, projectedPoint),
    ];
    const { stderr } = await importPlaces('export.geojson', buildGeoJson(features));
    expect(stderr).toContain('Feature 2 (Grid Park) has no valid geometry');
    expect(await searchLabels('xyst park')).toEqual([]);
  });
});
