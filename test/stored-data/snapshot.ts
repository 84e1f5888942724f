import { globSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDatabase, runQuery } from '../../dev/support/databases.ts';
import { startTestServer } from '../support/test-server.ts';
import { createPhone } from './phone.ts';

export const RELEASES_DIRECTORY = path.join(import.meta.dirname, 'releases');
/** Replaces the server's own URL in responses, because its port changes at each start. */
export const PUBLIC_URL = 'https://turnout.example';

export function readSnapshots() {
  return globSync('*', { cwd: RELEASES_DIRECTORY }).map((version) => {
    const toPath = (fileName) => path.join(RELEASES_DIRECTORY, version, fileName);
    const readText = (fileName) => readFileSync(toPath(fileName), 'utf8');
    return {
      version,
      databaseSql: readText('database.sql'),
      photoDirectory: toPath('photos'),
      phone: JSON.parse(readText('phone.json')),
      recordingsSql: readText('phone-recordings.sql'),
      expected: JSON.parse(readText('expected.json')),
    };
  });
}

/** Starts the current server, and so its migrations, on the snapshot's data and at its time. */
export async function restoreServer({ databaseSql, photoDirectory, expected }) {
  const database = await createTemporaryDatabase();
  try {
    await runQuery(database.url, databaseSql);
    const initialRowCounts = await countRowsByTable(database.url);
    const server = await startTestServer({ templateDatabase: database.name, now: expected.now });
    server.services.settings.publicUrl = PUBLIC_URL;
    await cp(photoDirectory, server.environment.PHOTO_DIR, { recursive: true });
    return { ...server, initialRowCounts };
  } finally {
    await database.drop();
  }
}

/** Launches the current client, offline, on the snapshot's device storage. */
export async function restorePhone(server, snapshot) {
  const { token, valuesByKey, urisByPhotoId } = snapshot.phone;
  const phone = createPhone(server);
  const { tokenStorage, storage, photos } = phone.platform;
  await tokenStorage.writeToken(token);
  for (const [key, value] of Object.entries(valuesByKey)) await storage.setItem(key, value);
  for (const [id, uri] of Object.entries(urisByPhotoId))
    await photos.unsentPhotos.savePhoto(id, uri);
  phone.recordingsDatabase.exec(snapshot.recordingsSql);
  phone.setOffline(true);
  await phone.restart();
  return phone;
}

/** Omits what a server changes as it starts: the migration log, the e-mail queue and the map's tiles. */
export async function countRowsByTable(databaseUrl) {
  const { rows: tables } = await runQuery(
    databaseUrl,
    `select tablename as name from pg_tables
     where schemaname = 'public'
       and tablename not in ('kysely_migration', 'owed_emails', 'map_changes', 'map_tiles')`,
  );
  const queries = tables.map(({ name }) => `select '${name}' as name, count(*)::int from ${name}`);
  const { rows } = await runQuery(databaseUrl, queries.join(' union all '));
  return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
}
