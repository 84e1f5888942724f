import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * The URL of `databaseName` on the server that `DATABASE_URL` names, or else on the local server.
 * `pg` fills in what the URL leaves out from `PGPORT` and `PGPASSWORD`.
 */
export function getDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST = '127.0.0.1', PGUSER = userInfo().username } = process.env;
  const url = new URL(DATABASE_URL ?? `postgres://${encodeURIComponent(PGHOST)}`);
  url.username ||= PGUSER;
  url.pathname = databaseName;
  return url.href;
}

/** Runs `text` on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query<Row>(text, values);
  } finally {
    await client.end();
  }
}

/** Runs a statement that cannot run inside the database it names, such as `create database`. */
export function runMaintenanceQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  return runQuery(getDatabaseUrl('postgres'), text, values);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `turnout_temp_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `create database ${name} template ${pg.escapeIdentifier(templateName)}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => {
      await runMaintenanceQuery(`drop database ${name} with (force)`);
    },
  };
}
