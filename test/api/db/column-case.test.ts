import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { connectMaintenanceDatabase } from './connection.ts';

const db = connectMaintenanceDatabase();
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
