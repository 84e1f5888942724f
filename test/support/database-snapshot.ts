import { sql } from 'kysely';
import { vi } from 'vitest';

/** A refused request can change these too, as can the e-mail sender at any time. */
const BOOKKEEPING_TABLES = ['idempotency_keys', 'owed_emails', 'rate_limit_counters'];

/**
 * Copies the tables, so that many requests can each start from the same data. It omits the map's,
 * which triggers and due work keep in step with the others.
 */
export async function createDatabaseSnapshot(db) {
  const runSql = async (text) => (await sql.raw(text).execute(db)).rows;
  const tables = await runSql(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name not in ('map_changes', 'map_tiles')
    group by table_name`);
  const copies = tables.map(({ name }) => `create table snapshot.${name} as table ${name};`);
  await runSql(`create schema snapshot; ${copies.join('')}`);

  const dumpQuery = tables
    .filter(({ name }) => !BOOKKEEPING_TABLES.includes(name))
    .map(({ name }) => `select '${name} ' || stored::text as text from ${name} as stored`)
    .join(' union all ');
  const dumpRows = async () => new Set((await runSql(dumpQuery)).map((row) => row.text));
  const initialRows = await dumpRows();

  const deletions = tables.map(({ name }) => `delete from ${name}`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`,
  );

  // PostgreSQL runs a script as one transaction. The trigger would insert rows that the copy holds.
  const restoreScript = `
    alter table memberships disable trigger memberships_inserted;
    ${toOneStatement(deletions)};
    ${toOneStatement(insertions)};
    alter table memberships enable trigger memberships_inserted`;

  const hasNoRunningImport = async () =>
    (await runSql(`select from activity_imports where status = 'running'`)).length === 0;

  return {
    /** Undoes every change, and returns the rows that had been added or removed, as text. */
    async revertChanges() {
      // An import keeps writing after its request has been answered.
      await vi.waitUntil(hasNoRunningImport, { interval: 5, timeout: 20_000 });
      const changedRows = [...initialRows.symmetricDifference(await dumpRows())];
      if (changedRows.length > 0) await runSql(restoreScript);
      return changedRows;
    },
  };
}

/** Foreign keys are checked at the end of a statement, so the order of its parts is irrelevant. */
function toOneStatement(statements) {
  return `with ${statements.map((text, index) => `part_${index} as (${text})`).join(', ')} select`;
}
