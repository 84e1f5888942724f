import { defineJsonStatement } from '@turnout/server/db/json-statement.ts';
import { selectIsoString, selectJsonArray, selectJsonObject } from '@turnout/server/db/json.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { connectMaintenanceDatabase } from './connection.ts';

const db = connectMaintenanceDatabase();
afterAll(() => db.destroy());

const emptyQuery = db.selectNoFrom(sql`1`.as('id')).where(sql`false`);

function loadJson(json, executor = db) {
  return defineJsonStatement(() => json)(executor, {});
}

test('each execution gives a variable its own value', async () => {
  const loadSquare = defineJsonStatement((_db, input, declareVariable) => {
    const factor = declareVariable(input.factor, 'integer');
    return sql`to_json(${factor} * ${factor})`;
  });

  expect(await loadSquare(db, { factor: 2 })).toBe(4);
  expect(await loadSquare(db, { factor: 3 })).toBe(9);
});

test('keys are in camelCase, nested ones too', async () => {
  const laps = selectJsonArray(db.selectNoFrom(sql`400`.as('distanceM')));
  const race = selectJsonObject(db.selectNoFrom(laps.as('timedLaps')));

  expect(await loadJson(race)).toEqual({ timedLaps: [{ distanceM: 400 }] });
});

test('the array of no rows is empty', async () => {
  expect(await loadJson(selectJsonArray(emptyQuery))).toEqual([]);
});

test('the object of no row is null', async () => {
  expect(await loadJson(selectJsonObject(emptyQuery))).toBeNull();
});

test("an ISO string is in UTC whatever the connection's time zone", async () => {
  const query = db
    .selectFrom(sql`(select '2030-06-01T14:05:06.7+02'::timestamptz as start_at)`.as('events'))
    .select(selectIsoString('startAt').as('startAt'));

  const event = await db.transaction().execute(async (transaction) => {
    await sql`set local time zone 'Asia/Tokyo'`.execute(transaction);
    return loadJson(selectJsonObject(query), transaction);
  });

  expect(event).toEqual({ startAt: '2030-06-01T12:05:06.700Z' });
});
