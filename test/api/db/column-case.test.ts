import { connectDatabase } from '@turnout/server/db/database.ts';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/support/databases.ts';

const db = connectDatabase(getDatabaseUrl('postgres'), pino({ level: 'error' }));
afterAll(() => db.destroy());

test('every row has its columns in camelCase', async () => {
  const { rows } = await sql`
    select lap_number, distance_m from (values (1, 400), (2, null)) as laps (lap_number, distance_m)
  `.execute(db);

  expect(rows).toEqual([
    { lapNumber: 1, distanceM: 400 },
    { lapNumber: 2, distanceM: null },
  ]);
});

test('a JSON value keeps its keys', async () => {
  const { rows } = await sql`select '[{"lap_number": 1}]'::jsonb as timed_laps`.execute(db);

  expect(rows).toEqual([{ timedLaps: [{ lap_number: 1 }] }]);
});
