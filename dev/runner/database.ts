import pg from 'pg';
import { getDatabaseUrl, runMaintenanceQuery, runQuery } from '../support/databases.ts';
import type { DevOptions } from './options.ts';
import { getErrorCode, StartupError } from './startup-error.ts';

const DEFAULT_DATABASE_NAME = 'turnout_dev';
const MISSING_DATABASE_CODE = '3D000';
const DATABASE_IN_USE_CODE = '55006';

export interface DevDatabase {
  name: string;
  url: string;
  /** Changes whenever the database is created anew. */
  id: string;
  getClockOffsetMs: () => number;
  addClockOffset: (durationMs: number) => Promise<void>;
}

/** Creates a missing database. `isEmpty` selects `<name>_empty`, and `shouldReset` drops it first. */
export async function openDevDatabase({
  isEmpty,
  shouldReset,
}: Pick<DevOptions, 'isEmpty' | 'shouldReset'>): Promise<DevDatabase> {
  const name = getConfiguredName() + (isEmpty ? '_empty' : '');
  const url = getDatabaseUrl(name);
  try {
    if (shouldReset)
      await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
    await createDatabaseIfMissing(name);
    const state = await loadDevState(url);
    return {
      name,
      url,
      id: state.id,
      getClockOffsetMs: () => state.clockOffsetMs,
      addClockOffset: async (durationMs) => {
        await runQuery(url, 'update dev.state set clock_offset_ms = clock_offset_ms + $1', [
          durationMs,
        ]);
        state.clockOffsetMs += durationMs;
      },
    };
  } catch (error) {
    throw new StartupError(describeFailure(error, url), { cause: error });
  }
}

function getConfiguredName(): string {
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL === undefined) return DEFAULT_DATABASE_NAME;
  const url = URL.parse(DATABASE_URL);
  if (!url?.protocol.startsWith('postgres')) {
    throw new StartupError(
      'DATABASE_URL is not valid. Unset it, or use the form postgres://user:password@host:5432/name.',
    );
  }
  return decodeURIComponent(url.pathname.slice(1)) || DEFAULT_DATABASE_NAME;
}

async function createDatabaseIfMissing(name: string): Promise<void> {
  try {
    await runQuery(getDatabaseUrl(name), 'select 1');
  } catch (error) {
    if (getErrorCode(error) !== MISSING_DATABASE_CODE) throw error;
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** The offset is stored beside the rows that it dated, so dropping the database resets both. */
async function loadDevState(url: string): Promise<{ id: string; clockOffsetMs: number }> {
  await runQuery(
    url,
    `create schema if not exists dev;
     create table if not exists dev.state as
       select gen_random_uuid() as id, 0::double precision as clock_offset_ms`,
  );
  const { rows } = await runQuery<{ id: string; clockOffsetMs: number }>(
    url,
    'select id, clock_offset_ms as "clockOffsetMs" from dev.state',
  );
  if (!rows[0]) throw new Error('the table dev.state has no row');
  return rows[0];
}

/** Names the host and port, never the URL, which can hold a password. */
function describeFailure(error: unknown, url: string): string {
  const { host, port, database } = new pg.Client(url);
  if (getErrorCode(error) === DATABASE_IN_USE_CODE) {
    return `The database ${database} is in use. Stop the other "npm run dev -- --empty" first.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} refused: ${error.message}. Set DATABASE_URL to postgres://user:password@${host}:${port}/${DEFAULT_DATABASE_NAME}, with a user who can create databases.`;
  }
  return `Cannot connect to PostgreSQL at ${host}:${port} (${getErrorCode(error) || String(error)}). Start it, or set DATABASE_URL to postgres://user:password@host:port/${DEFAULT_DATABASE_NAME}.`;
}
