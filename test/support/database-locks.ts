import { sql } from 'kysely';

/** The number of queries on the server's database that are waiting for a lock. */
export async function countBlockedQueries(server) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length;
}
