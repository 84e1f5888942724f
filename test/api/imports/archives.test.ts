import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { buildFit, buildGpx, buildTcx, buildZip } from '../../../dev/support/track-files.ts';
import { createRecordedActivity } from '../../support/activities.ts';
import { buildRun, importFile, listActivityDetails } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const ENGLISH_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance';
const GERMAN_HEADER =
  'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Aktivitätsbeschreibung,Verstrichene Zeit,Distanz,Pendeln,Dateiname,Verstrichene Zeit,Bewegungszeit,Distanz';

const [monday, tuesday, wednesday] = [1, 2, 3].map((day) => buildRun(1000, day));
const mixedArchive = await buildZip({
  'monday.tcx.gz': gzipSync(`    ${buildTcx(monday.route, monday.totals)}`),
  'tuesday.fit': buildFit(tuesday.route, tuesday.totals).subarray(0, 300),
  'wednesday.gpx': buildGpx(wednesday.route),
  '__MACOSX/._wednesday.gpx': 'metadata',
  'media/photo.jpg': 'pixels',
});

async function importArchive(contentsByName) {
  const user = await createUser(server);
  const job = await importFile(user, await buildZip(contentsByName), 'export.zip');
  return { ...job, activities: await listActivityDetails(user) };
}

test('an archive saves its good files and names the bad one', async () => {
  const job = await importFile(await createUser(server), mixedArchive);

  expect(job).toMatchObject({ status: 'done', savedCount: 2, failedCount: 1 });
  expect(job.results[1]).toMatchObject({
    name: 'tuesday.fit',
    reason: 'This file is damaged or incomplete',
  });
});

test('importing an archive again saves nothing new', async () => {
  const user = await createUser(server);
  await importFile(user, mixedArchive);

  expect(await importFile(user, mixedArchive)).toMatchObject({ savedCount: 0, skippedCount: 2 });
  expect(await listActivityDetails(user)).toHaveLength(2);
});

test('an import posts nothing', async () => {
  await importFile(await createUser(server), mixedArchive);

  expect(await server.db.selectFrom('posts').select('id').execute()).toEqual([]);
});

test.each([
  [80, 'skipped'],
  [78, 'saved'],
])("a watch's file that overlaps a recording by %d percent is %s", async (percent, outcome) => {
  const user = await createUser(server);
  await createRecordedActivity(user, monday.route);
  const delayMs = monday.totals.durationSec * 10 * (100 - percent);

  const job = await importFile(
    user,
    buildGpx(monday.route.map((fix) => ({ ...fix, t: fix.t + delayMs }))),
  );

  expect(job.results).toMatchObject([{ outcome }]);
});

test('two uploads of one file at the same time save it once', async () => {
  const user = await createUser(server);
  const gpx = buildGpx(monday.route);

  await Promise.all([importFile(user, gpx), importFile(user, gpx)]);

  expect(await listActivityDetails(user)).toHaveLength(1);
});

test('an archive inside an archive is refused by name', async () => {
  const { results } = await importArchive({ 'inner.zip': mixedArchive });

  expect(results).toMatchObject([
    { name: 'inner.zip', reason: expect.stringContaining('Unpack it') },
  ]);
});

test("Strava's table gives a file its type and notes, and planned routes are left out", async () => {
  const { activities } = await importArchive({
    'export/activities.csv': `${ENGLISH_HEADER}\n1,,Moor loop,Hike,"Wet, windy",250,1,activities/1.fit.gz,250,250,1000`,
    'export/activities/1.fit.gz': gzipSync(buildFit(monday.route, monday.totals)),
    'export/routes/1.gpx': buildGpx(tuesday.route),
  });

  expect(activities).toMatchObject([{ type: 'walk', notes: 'Moor loop\nWet, windy' }]);
});

test.each([
  [
    'English',
    `${ENGLISH_HEADER}\n2,"May 9, 2022, 3:53:35 PM",Gym,Run,,1600,5.01,,1600.0,1500.0,5012.5`,
  ],
  [
    'German',
    `${GERMAN_HEADER}\n2,"09.05.2022, 15:53:35",Gym,Lauf,,1600,"5,01",false,,1600.0,1500.0,5012.5`,
  ],
  [
    'semicolons',
    `${ENGLISH_HEADER.replaceAll(',', ';')}\n2;9 mai 2022, 15:53:35;Gym;Run;;1600;5,01;;1600;1500;5012,5`,
  ],
  [
    'thousands grouped by commas',
    `${ENGLISH_HEADER}\n2,2022-05-09 15:53:35,Gym,Run,,"1,600",5.01,,"1,600","1,500","5,012.5"`,
  ],
  [
    'thousands grouped by points',
    `${ENGLISH_HEADER}\n2,2022-05-09 15:53:35,Gym,Run,,1.600,"5,01",,1.600,1.500,"5.012,5"`,
  ],
  [
    'full-width characters',
    `${ENGLISH_HEADER}\n2,２０２２-05-09 15:53:35,Gym,Ｒｕｎ,,1600,5.01,,1600,１５００,５０１２．５`,
  ],
  [
    'another column order',
    `${ENGLISH_HEADER}\n2,2022-05-09 15:53:35,Gym,Run,,1600,5012.5,,1600,1500,5.01`,
  ],
])('a manual Strava entry is read from a table in %s', async (_description, table) => {
  const { activities } = await importArchive({ 'activities.csv': table });

  expect(activities).toMatchObject([
    {
      manual: true,
      type: 'run',
      startedAt: '2022-05-09T15:53:35.000Z',
      durationSec: 1500,
      distanceM: 5012.5,
    },
  ]);
});

test.each([
  [
    'an ambiguous date',
    '3,01/02/2022 10:00,Gym,Run,,600,1,,600,600,1000',
    '"01/02/2022 10:00" is unclear',
  ],
  ['an ambiguous number', '3,2022-02-01 10:00,Gym,Run,,600,1,,600,600,1.000', '"1.000" is unclear'],
  ['an ambiguous unit', '3,2022-02-01 10:00,Pool,Swim,,600.0,"1,500"', 'may be in metres'],
  ['a missing file', '3,,Gym,Run,,600,1,activities/3.gpx,600,600,1000', 'missing from the archive'],
  ['20,001 rows', '3,,Gym,Run,,600\n'.repeat(20_001), 'limit is 20,000'],
])('a Strava table with %s says so', async (_description, rows, cause) => {
  const { results } = await importArchive({ 'activities.csv': `${ENGLISH_HEADER}\n${rows}` });

  expect(results).toMatchObject([{ reason: expect.stringContaining(cause) }]);
});

test('a manual entry with no name is listed by its date', async () => {
  const row = '3,2022-02-01 10:00,,Run,,600,1,,600,600,1000';

  const { results } = await importArchive({ 'activities.csv': `${ENGLISH_HEADER}\n${row}` });

  expect(results).toMatchObject([{ name: 'Manual entry (2022-02-01 10:00)' }]);
});
