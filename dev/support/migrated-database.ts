import { connectDatabase } from '@turnout/server/db/database.ts';
import { migrateDatabase } from '@turnout/server/db/migrate.ts';
import { pino } from 'pino';
import { createTemporaryDatabase, type TemporaryDatabase } from './databases.ts';

/** A temporary database with the current schema and no open connection. */
export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  const db = connectDatabase(database.url, pino({ level: 'error' }));
  try {
    await migrateDatabase(db);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    await db.destroy();
  }
}
