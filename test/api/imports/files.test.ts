import { gzipSync } from 'node:zlib';
import { formatPace } from '@turnout/domain/activities/format.ts';
import { afterAll, expect, test } from 'vitest';
import { buildFit, buildGpx, buildTcx } from '../../../dev/support/track-files.ts';
import {
  addSensorReadings,
  buildRun,
  importFile,
  listActivityDetails,
} from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const { route, totals } = buildRun(1000);
const gpx = buildGpx(addSensorReadings(route));
const tcx = buildTcx(addSensorReadings(route), totals);

/** Imports into a new account, and returns the activity without its id. */
async function importActivity(content) {
  const user = await createUser(server);
  expect((await importFile(user, content)).results).toMatchObject([
    { outcome: 'saved', reason: null },
  ]);
  const [{ id, ...activity }] = await listActivityDetails(user);
  return activity;
}

test('a FIT session of 5,000 m and 1,500 s with no positions is saved at 5:00 /km with no map', async () => {
  const activity = await importActivity(
    buildFit([], { ...totals, distanceM: 5000, durationSec: 1500 }),
  );

  expect(formatPace(activity, 'metric')).toBe('5:00 /km');
  expect(activity).toMatchObject({ type: 'run', route: [], outline: [] });
});

test.each([
  ['GPX', (points) => buildGpx(points)],
  ['TCX', buildTcx],
  ['FIT', buildFit],
])('a pause in a %s file adds neither time nor distance', async (_format, buildFile) => {
  const pausedRoute = [
    ...route.slice(0, 11),
    ...route.slice(40).map((point) => ({ ...point, segment: 1 })),
  ];

  const activity = await importActivity(
    buildFile(pausedRoute, { ...totals, distanceM: 0, durationSec: 0 }),
  );

  expect(activity).toMatchObject({ distanceM: expect.closeTo(400, 0), durationSec: 100 });
});

test.each([
  [860, 860],
  [1140, 1140],
  [1160, 1000],
  [17, 1000],
])('a stated %d m on a track of 1,000 m is saved as %d m', async (distanceM, expectedM) => {
  const activity = await importActivity(buildTcx(route, { ...totals, distanceM }));

  expect(activity.distanceM).toBeCloseTo(expectedM, 0);
});

test('untimed points are kept', async () => {
  const activity = await importActivity(buildGpx(route.with(20, { ...route[20], t: undefined })));

  expect(activity.route).toHaveLength(route.length);
});

test("a descent above the recorder's speed limit keeps its distance", async () => {
  const descent = route.map((point, index) => ({ ...point, t: totals.startMs + index * 800 }));

  expect((await importActivity(buildGpx(descent, 'cycling'))).distanceM).toBeCloseTo(1000, 0);
});

test.each([
  ['hiking', 'walk'],
  ['VirtualRide', 'ride'],
  ['9', 'run'],
  ['Skilanglauf', 'other'],
  [undefined, 'run'],
])('the sport %s at running speed becomes the type %s', async (sport, type) => {
  expect(await importActivity(buildGpx(route, sport))).toMatchObject({ type });
});

test.each([
  ['GPX', gpx],
  ['TCX', tcx],
])('elevation and heart rate are read from %s', async (_format, xml) => {
  const activity = await importActivity(xml);

  expect(activity).toMatchObject({ averageHeartRateBpm: 150, maxHeartRateBpm: 170 });
  expect(activity.route[25].elevationM).toBe(160);
});

test.each([
  ['gzip', gzipSync],
  ['a byte-order mark', (xml) => `\uFEFF${xml}`],
  ['UTF-16', (xml) => Buffer.from(`\uFEFF${xml}`, 'utf16le')],
  ['CRLF line ends', (xml) => xml.replaceAll('\n', '\r\n')],
  [
    'a namespace prefix',
    (xml) => xml.replace(/<(\/?)(\w+[ >])/g, '<$1x:$2').replace('xmlns=', 'xmlns:x='),
  ],
  ['times with no offset', (xml) => xml.replaceAll('.000Z', '')],
])('GPX and TCX saved with %s read the same', async (_description, saveAgain) => {
  for (const xml of [gpx, tcx]) {
    expect(await importActivity(saveAgain(xml))).toEqual(await importActivity(xml));
  }
});

test.each([
  ['a planned route', buildGpx(route.map(({ t, ...point }) => point)), 'planned route'],
  ['an empty file', '', 'is empty'],
  ['another kind of file', '%PDF-1.7', "isn't a GPX, TCX or FIT"],
  ['a cut-off GPX', gpx.slice(0, -200), 'damaged or incomplete'],
  ['a cut-off gzip', gzipSync(gpx).subarray(0, 200), 'damaged or incomplete'],
  ['an XML entity', gpx.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'), 'XML entities'],
  ['deep XML', `<gpx>${'<a>'.repeat(100_000)}`, '32 levels'],
  ['gzip inside gzip', gzipSync(gzipSync(gpx)), 'archive inside an archive'],
  ['51 MB unpacked', gzipSync(Buffer.alloc(51 * 1024 ** 2)), '50 MB'],
  ['a future start', gpx.replaceAll('2026-', '2126-'), 'in the future'],
  ['a duration of 40 days', buildFit([], { ...totals, durationSec: 40 * 86_400 }), '30 days'],
])('%s is refused by name and cause', async (_description, content, cause) => {
  const job = await importFile(await createUser(server), content, 'Sunday.gpx');

  expect(job).toMatchObject({
    status: 'failed',
    results: [{ name: 'Sunday.gpx', reason: expect.stringContaining(cause) }],
  });
});
