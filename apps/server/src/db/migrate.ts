import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/** Applies pending migrations in one transaction, under a lock that all processes share. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (path.extname(fileName) !== '.sql') continue;
    migrations[path.basename(fileName, '.sql')] = {
      up: async (db) => {
        const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}
