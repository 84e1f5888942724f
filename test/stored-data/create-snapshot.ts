// Writes `releases/VERSION/`: what a server and a phone that run this commit have stored.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mock } from 'node:test';
import { startTestServer } from '../support/test-server.ts';
import { createPhone, sendOutbox } from './phone.ts';
import { seedOutbox } from './seed-outbox.ts';
import { seedRecording } from './seed-recording.ts';
import { CREDENTIALS, listLinkPaths, listReads, seedServer } from './seed-server.ts';
import { countRowsByTable, PUBLIC_URL, RELEASES_DIRECTORY } from './snapshot.ts';
import { dumpSqliteDatabase } from './sqlite.ts';

/** In the past, so that a test which depends on the current date fails at once. */
const START_TIME = new Date('2026-06-07T08:00:00Z');
/** Comments, psql commands, and settings that not every PostgreSQL version has. */
const OMITTED_DUMP_LINE = /^(--.*|\\(un)?restrict .*|SET \w+ = .*;)?\n/gm;

const [version = ''] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version))
  throw new Error('Usage: npm run generate:stored-data -- 1.2.3');
const outputDirectory = path.join(RELEASES_DIRECTORY, version);

function writeText(fileName, text) {
  return writeFile(path.join(outputDirectory, fileName), text);
}

function writeJson(fileName, value) {
  return writeText(fileName, `${JSON.stringify(value, null, 2)}\n`);
}

async function dumpServer({ environment: { DATABASE_URL, PHOTO_DIR } }) {
  for (const [tableName, rowCount] of Object.entries(await countRowsByTable(DATABASE_URL))) {
    if (rowCount === 0) throw new Error(`seedServer added no row to table ${tableName}`);
  }
  const options = ['--no-owner', '--no-privileges', '--column-inserts', '--rows-per-insert=1000'];
  // The job runner creates and migrates its own schema, which holds no user's data.
  const dump = execFileSync('pg_dump', [
    ...options,
    '--exclude-schema=graphile_worker',
    DATABASE_URL,
  ]);
  await writeText('database.sql', dump.toString().replace(OMITTED_DUMP_LINE, ''));
  await cp(PHOTO_DIR, path.join(outputDirectory, 'photos'), { recursive: true });
}

async function dumpPhone({ platform, storedValues, recordingsDatabase }) {
  await writeText('phone-recordings.sql', dumpSqliteDatabase(recordingsDatabase));
  await writeJson('phone.json', {
    token: await platform.tokenStorage.readToken(),
    valuesByKey: Object.fromEntries(storedValues),
    urisByPhotoId: Object.fromEntries(platform.photos.urisByPhotoId),
  });
}

function recordResponses(content) {
  return Promise.all(
    listReads(content).map(async ([name, input]) => ({
      name,
      input,
      response: await content.owner.api[name](input),
    })),
  );
}

await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory, { recursive: true });
mock.timers.enable({ apis: ['Date'], now: START_TIME });
const server = await startTestServer();
server.services.settings.publicUrl = PUBLIC_URL;
const phone = createPhone(server);
try {
  const content = await seedServer(server);
  phone.setOffline(true);
  await phone.signIn(content.owner);
  await seedOutbox(phone, content);
  const recording = await seedRecording(phone);
  const linkPaths = await listLinkPaths(content);
  const reads = await recordResponses(content);
  await dumpServer(server);
  await dumpPhone(phone);

  const commandTypes = phone.entries.map(({ type }) => type);
  await sendOutbox(phone);
  await writeJson('expected.json', {
    now: server.clock.getNow(),
    userId: content.owner.id,
    credentials: CREDENTIALS,
    photoUrl: content.photoUrl,
    linkPaths,
    recording,
    commandTypes,
    writes: phone.acceptedWrites,
    reads,
  });
} finally {
  phone.auth.close();
  await server.close();
}
