import type { FixTable } from '@turnout/client/platform/recording-store.ts';
import { getSampleIndex } from '@turnout/domain/activities/route-points.ts';
import type { Fix } from '@turnout/domain/activities/route.ts';
import type { SQLiteDatabase } from 'expo-sqlite';

const SCHEMA = `
  pragma journal_mode = wal;
  create table if not exists fixes (
    recording_id text not null,
    sample_index integer not null,
    t real not null,
    lat real not null,
    lon real not null,
    accuracy real,
    elevation_m real,
    primary key (recording_id, sample_index)
  ) without rowid;
`;

type FixRow = Pick<Fix, 't' | 'lat' | 'lon'> & {
  accuracy: number | null;
  elevationM: number | null;
};

export function createFixTable(
  openDatabase: (fileName: string) => Promise<SQLiteDatabase>,
): FixTable {
  let databasePromise: Promise<SQLiteDatabase> | undefined;

  async function initializeDatabase(): Promise<SQLiteDatabase> {
    const database = await openDatabase('recordings.db');
    await database.execAsync(SCHEMA);
    return database;
  }

  /** Overlapping calls share one connection. After a failure, the next call tries again. */
  function getDatabase(): Promise<SQLiteDatabase> {
    databasePromise ??= initializeDatabase().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  }

  return {
    async insertFixes(recordingId, fixes) {
      const database = await getDatabase();
      // No transaction: calls of the background task overlap, and they share the connection.
      for (const fix of fixes) {
        const values = [
          recordingId,
          getSampleIndex(fix),
          fix.t,
          fix.lat,
          fix.lon,
          fix.accuracy ?? null,
          fix.elevationM ?? null,
        ];
        await database.runAsync('insert or ignore into fixes values (?, ?, ?, ?, ?, ?, ?)', values);
      }
    },
    async readFixes(recordingId) {
      const database = await getDatabase();
      const rows = await database.getAllAsync<FixRow>(
        `select t, lat, lon, accuracy, elevation_m as elevationM
       from fixes where recording_id = ? order by sample_index`,
        recordingId,
      );
      return rows.map((row) => ({
        ...row,
        accuracy: row.accuracy ?? undefined,
        elevationM: row.elevationM ?? undefined,
      }));
    },
    async deleteFixes(recordingId) {
      const database = await getDatabase();
      await database.runAsync('delete from fixes where recording_id = ?', recordingId);
    },
  };
}
