import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openDevDatabase } from '../../../dev/runner/database.ts';
import { createTemporaryDatabase, runMaintenanceQuery } from '../../../dev/support/databases.ts';

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase();
  vi.stubEnv('DATABASE_URL', database.url);
});
afterAll(async () => {
  vi.unstubAllEnvs();
  await runMaintenanceQuery(`drop database if exists ${database.name}_empty`);
  await database.drop();
});

test('a moved clock survives a restart', async () => {
  const firstRun = await openDevDatabase({});
  await firstRun.addClockOffset(5000);

  const secondRun = await openDevDatabase({});

  expect(secondRun.getClockOffsetMs()).toBe(5000);
});

test('--empty keeps its database between runs', async () => {
  const firstRun = await openDevDatabase({ isEmpty: true });

  const secondRun = await openDevDatabase({ isEmpty: true });

  expect(secondRun.id).toBe(firstRun.id);
});

test('--empty --reset recreates its database', async () => {
  const firstRun = await openDevDatabase({ isEmpty: true });

  const secondRun = await openDevDatabase({ isEmpty: true, shouldReset: true });

  expect(secondRun.id).not.toBe(firstRun.id);
});
