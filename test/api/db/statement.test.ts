import { defineStatement } from '@turnout/server/db/statement.ts';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { connectMaintenanceDatabase } from './connection.ts';

const db = connectMaintenanceDatabase();
afterAll(() => db.destroy());

function selectSum(_db, { base, extra }) {
  return sql`select ${base}::integer + ${extra ? extra.amount : 0}::integer as total`;
}

test('each execution binds its own values, nested ones too', async () => {
  const runStatement = defineStatement(selectSum);
  expect(await runStatement(db, { base: 1, extra: { amount: 2 } })).toEqual([{ total: 3 }]);
  expect(await runStatement(db, { base: 10, extra: { amount: 20 } })).toEqual([{ total: 30 }]);
});

test('an input of another shape gets SQL of its own', async () => {
  const runStatement = defineStatement(selectSum);
  expect(await runStatement(db, { base: 1, extra: null })).toEqual([{ total: 1 }]);
  expect(await runStatement(db, { base: 1, extra: { amount: 2 } })).toEqual([{ total: 3 }]);
});

test('inputs of one shape share one build', async () => {
  const buildQuery = vi.fn(selectSum);
  const runStatement = defineStatement(buildQuery);
  await runStatement(db, { base: 1, extra: null });
  await runStatement(db, { base: 2, extra: null });
  expect(buildQuery).toHaveBeenCalledOnce();
});

test('a placeholder that is used twice is one parameter', async () => {
  const runStatement = defineStatement(
    (_db, { side }) => sql`select ${side}::integer * ${side} as area, current_query() as text`,
  );
  expect(await runStatement(db, { side: 3 })).toEqual([
    { area: 9, text: expect.stringContaining('$1::integer * $1') },
  ]);
});
