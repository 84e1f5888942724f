import { randomUUID } from 'node:crypto';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { runAdmin } from '../../support/admin.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { openSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const [author, reporter] = await createUsers(server, 2);

const runCommand = (...args) => runAdmin(server, args, server.environment);

async function createReportedPost(fields) {
  const post = await createPost(author, fields);
  const reportId = randomUUID();
  const body = { subjectKind: 'post', subjectId: post.id, reason: 'spam' };
  await reporter.api.createReport({ params: { id: reportId }, body });
  return { post, reportId };
}

function listLoggedActions(subject) {
  return server.db
    .selectFrom('adminActions')
    .select(['command', 'detail'])
    .where('subject', '=', subject)
    .execute();
}

test('a resolved report leaves the list, and the decision is logged', async () => {
  const openReport = await createReportedPost();
  const { reportId } = await createReportedPost();

  await runCommand('reports', 'resolve', reportId, '--note', 'Harmless');

  const { stdout } = await runCommand('reports', 'list');
  expect(stdout).toContain(openReport.reportId);
  expect(stdout).not.toContain(reportId);
  expect(await listLoggedActions(reportId)).toEqual([
    { command: 'reports resolve', detail: 'Harmless' },
  ]);
});

test('removing a post resolves its report, which keeps its copy as plain text', async () => {
  const { post, reportId } = await createReportedPost({ text: 'Buy\u001b[2Jnow' });

  await runCommand('content', 'remove', 'post', post.id);

  await expect(author.api.getPost({ params: { id: post.id } })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect((await runCommand('reports', 'show', reportId)).stdout).toMatch(
    /Resolved: \d{4}-.*Text: Buy \[2Jnow/s,
  );
});

test('a report shows its author by id, address and name', async () => {
  const { reportId } = await createReportedPost();

  const { stdout } = await runCommand('reports', 'show', reportId);

  expect(stdout).toContain(`Author: ${author.id} ${author.email} ${author.displayName}`);
});

test("a report's photo is saved to a file", async () => {
  const { reportId } = await createReportedPost({ photoUrl: await uploadPhoto(author) });
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'turnout-report-'));
  const filePath = path.join(directory.path, 'photo.jpg');

  await runCommand('reports', 'save-photo', reportId, filePath);

  expect(await sharp(filePath).metadata()).toMatchObject({ format: 'jpeg' });
});

test('suspending an account by its address closes its open socket', async () => {
  const user = await createUser(server);
  const socket = await openSocket(server.url, '/ws/me', user);

  await runCommand('accounts', 'suspend', user.email.toUpperCase());

  await expect.poll(socket.getCloseCode).toBe(4401);
  expect(await listLoggedActions(user.id)).toMatchObject([{ command: 'accounts suspend' }]);
});
