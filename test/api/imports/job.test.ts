import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runInTransaction, acquireAdvisoryLock } from '@turnout/server/core/transaction.ts';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { buildGpx, buildZip } from '../../../dev/support/track-files.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { buildRun, importFile, waitForImport } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const ACTIVITY_COUNT = 100;
const POLL_OPTIONS = { interval: 5, timeout: 20_000 };

// Each test has its own server, because a moved clock would expire the next test's lease.
let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.close;
});

const gpx = buildGpx(buildRun(100).route);
const archive = await buildZip(
  Object.fromEntries(
    range(ACTIVITY_COUNT).map((day) => [`${day}.gpx`, buildGpx(buildRun(100, -day).route)]),
  ),
);

function listUploads() {
  return readdir(path.join(server.services.settings.photoDirectory, 'imports'));
}

function loadImportRow({ id }) {
  return server.db
    .selectFrom('activityImports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Runs `work` while the imports of `users` cannot save their next item. */
function holdImports(users, work) {
  return runInTransaction(createSystemContext(server.services), async (ctx) => {
    for (const { id } of users) await acquireAdvisoryLock(ctx, `imports:${id}`);
    return work();
  });
}

/** Runs `work` while both import slots of this process are busy. */
async function occupySlots(work) {
  const users = await createUsers(server, 2);
  return holdImports(users, async () => {
    for (const user of users) {
      const job = await user.api.createActivityImport({ body: Buffer.from(gpx) });
      await expect.poll(() => loadImportRow(job), POLL_OPTIONS).toMatchObject({ attemptCount: 1 });
    }
    return work();
  });
}

/** Imports the archive in a second process, and ends that process after some items. */
async function interruptImport(user, signal) {
  const otherProcess = await startServerProcess(server.environment);
  onTestFinished(() => otherProcess.stop('SIGKILL'));
  const job = await user.api.createActivityImport({ body: archive });
  await expect
    .poll(async () => (await loadImportRow(job)).savedCount, POLL_OPTIONS)
    .toBeGreaterThan(0);
  await otherProcess.stop(signal);
  expect(await loadImportRow(job)).toMatchObject({ status: 'running' });
  return job;
}

test('an upload is removed when its import ends', async () => {
  await importFile(await createUser(server), gpx);

  await expect.poll(listUploads).toEqual([]);
});

test('an import whose process was killed resumes, and saves each activity once', async () => {
  const user = await createUser(server);
  const job = await occupySlots(() => interruptImport(user, 'SIGKILL'));

  await server.advanceClock({ minutes: 3 });

  expect(await waitForImport(user, job)).toMatchObject({
    savedCount: ACTIVITY_COUNT,
    skippedCount: 0,
  });
});

test('an import whose process shuts down continues at once in another', async () => {
  const user = await createUser(server);

  const job = await occupySlots(() => interruptImport(user, 'SIGTERM'));

  expect(await waitForImport(user, job)).toMatchObject({ savedCount: ACTIVITY_COUNT });
});

test("a deleted account's upload is removed by the next sweep", async () => {
  const user = await createUser(server);
  await holdImports([user], async () => {
    const job = await user.api.createActivityImport({ body: archive });
    await expect
      .poll(() => loadImportRow(job), POLL_OPTIONS)
      .toMatchObject({ totalCount: ACTIVITY_COUNT });
    await deleteAccount(server, user);
  });

  await server.advanceClock({ minutes: 1 });

  expect(await listUploads()).toEqual([]);
});
