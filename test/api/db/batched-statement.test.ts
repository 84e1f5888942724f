import { defineBatchedJsonStatement } from '@turnout/server/db/batched-statement.ts';
import { range, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { connectMaintenanceDatabase } from './connection.ts';

const db = connectMaintenanceDatabase();
afterAll(() => db.destroy());

function defineEcho(type) {
  return defineBatchedJsonStatement(
    (_db, { value }, declareVariable) => sql`to_json(${declareVariable(value ?? sql`null`, type)})`,
  );
}

const loadTransactionId = defineBatchedJsonStatement(() => sql`to_json(pg_current_xact_id())`);

test('the calls of one tick share an execution', async () => {
  const transactionIds = await Promise.all([loadTransactionId(db, {}), loadTransactionId(db, {})]);

  expect(uniq(transactionIds)).toHaveLength(1);
});

test('a call in a transaction does not share an execution with one outside it', async () => {
  const transactionIds = await db
    .transaction()
    .execute((transaction) =>
      Promise.all([loadTransactionId(transaction, {}), loadTransactionId(db, {})]),
    );

  expect(uniq(transactionIds)).toHaveLength(2);
});

test('each call gets its own result, whatever the shape of its input', async () => {
  const echoInteger = defineEcho('integer');
  const values = [...range(5), null, ...range(5, 10)];

  expect(await Promise.all(values.map((value) => echoInteger(db, { value })))).toEqual(values);
});

test('an input that PostgreSQL rejects fails alone', async () => {
  const echoInteger = defineEcho('integer');

  const outcomes = await Promise.allSettled(
    [1, 'two', 3].map((value) => echoInteger(db, { value })),
  );

  expect(outcomes).toMatchObject([{ value: 1 }, { status: 'rejected' }, { value: 3 }]);
});

test.each([
  ['text', `'{"a\\b"}', é`],
  ['text[]', ['a,b', '"', 'NULL', '']],
  ['integer[]', []],
  ['float8', 6.123233995736766e-17],
])('a value of type %s is unchanged', async (type, value) => {
  expect(await defineEcho(type)(db, { value })).toEqual(value);
});
