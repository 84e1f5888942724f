import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { contract } from '@turnout/domain/api/contract.ts';
import { MAX_ROUTE_POINT_COUNT } from '@turnout/domain/activities/route.ts';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/support/databases.ts';
import { createLocalEnvironment } from '../../../dev/support/local-environment.ts';
import { startMailbox } from '../../../dev/support/mailbox.ts';
import { createPhotoDirectory } from '../../../dev/support/photo-directory.ts';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { buildZip } from '../../../dev/support/track-files.ts';
import { buildFixes } from '../../support/activities.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { importFile } from '../../support/imports.ts';
import { createImage } from '../../support/photos.ts';
import { createEmailAddress, signInByCode } from '../../support/sign-in.ts';
import { openSocket } from '../../support/sockets.ts';

const MB = 1024 * 1024;
const HEAP_LIMIT_MB = 192;
const CONCURRENT_REQUEST_COUNT = 4;

// No other server shares the database, so the capped process also runs every import.
const database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
const mailbox = await startMailbox();
const photoDirectory = await createPhotoDirectory();
const cappedProcess = await startServerProcess({
  ...createLocalEnvironment({
    databaseUrl: database.url,
    smtpUrl: mailbox.smtpUrl,
    photoDirectory: photoDirectory.path,
    port: 0,
  }),
  NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}`,
});
afterAll(async () => {
  await cappedProcess.stop('SIGKILL');
  await Promise.all([mailbox.close(), photoDirectory.remove(), database.drop()]);
});
const anonymousApi = createTestApiClient(cappedProcess);
const user = await signInByCode(
  { url: cappedProcess.url, anonymousApi, mailbox },
  createEmailAddress(),
);
const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };

function createUrl(collection) {
  return `${cappedProcess.url}/api/${collection}/${randomUUID()}`;
}

async function putBody(collection, body) {
  return (await fetch(createUrl(collection), { method: 'PUT', headers, body })).json();
}

function createActivityJson(pointCount) {
  const route = buildFixes([
    [0, 0],
    [0, (pointCount - 1) * 20],
  ]);
  const startedAt = new Date(route[0].t).toISOString();
  return JSON.stringify({ type: 'run', manual: false, startedAt, durationSec: 60, route });
}

test.each([
  ['a post', '1 MB', MB, 'PUT', createUrl('posts')],
  ['an activity', '8 MB', 8 * MB, 'PUT', createUrl('activities')],
  ['a photo', '15 MB', 15 * MB, 'PUT', createUrl('photos')],
  [
    'an import',
    '2048 MB',
    2048 * MB,
    'POST',
    `${cappedProcess.url}/api${contract.createActivityImport.path}`,
  ],
])(
  '%s over %s is refused before it is sent',
  async (_description, limitText, maxBytes, method, url) => {
    const upload = request(url, {
      method,
      headers: { ...headers, 'content-length': maxBytes + 1 },
    });
    onTestFinished(() => void upload.destroy());

    upload.flushHeaders();
    const [response] = await once(upload, 'response');

    expect(await json(response)).toEqual({
      code: 'too-large',
      message: expect.stringContaining(limitText),
    });
  },
);

test.each([
  ['2.6 million empty objects', `{"route":[${'{},'.repeat(2_600_000)}{}]}`],
  ['4 million nested arrays', '['.repeat(4_000_000) + ']'.repeat(4_000_000)],
])('concurrent bodies of %s are refused within the heap limit', async (_description, body) => {
  const responses = await Promise.all(
    range(CONCURRENT_REQUEST_COUNT).map(() => putBody('activities', body)),
  );

  for (const { message } of responses) expect(message).toContain('524,288 values');
});

test('a route of 50,000 points is saved within the heap limit', async () => {
  expect(await putBody('activities', createActivityJson(MAX_ROUTE_POINT_COUNT))).toMatchObject({
    type: 'run',
  });
});

test('a route of 50,001 points is refused', async () => {
  const { message } = await putBody('activities', createActivityJson(MAX_ROUTE_POINT_COUNT + 1));

  expect(message).toContain('50,000 points');
});

test('a route of 50,000 invalid points is refused within the heap limit', async () => {
  const route = range(MAX_ROUTE_POINT_COUNT).map(() => ({ segment: '', accuracy: '' }));

  expect(await putBody('activities', JSON.stringify({ route }))).toMatchObject({
    code: 'invalid-input',
  });
});

test('a list of 65,000 invalid items is refused within the heap limit', async () => {
  const body = JSON.stringify({ activities: range(65_000) });

  expect(await putBody('communities', body)).toMatchObject({ code: 'invalid-input' });
});

test('a photo of 51 megapixels is refused from its header alone', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const startOfFrameIndex = jpeg.indexOf('ffc0', 'hex');
  jpeg.writeUInt16BE(5_100, startOfFrameIndex + 5);
  jpeg.writeUInt16BE(10_000, startOfFrameIndex + 7);

  expect((await putBody('photos', jpeg)).message).toContain('50 megapixels');
});

test('a file that unpacks to 4 GB is refused within the heap limit', async () => {
  // Concatenated gzip members unpack as one file.
  const gzip = Buffer.concat(new Array(4096).fill(gzipSync(Buffer.alloc(MB))));

  const { results } = await importFile(user, gzip);

  expect(results).toMatchObject([{ reason: expect.stringContaining('50 MB unpacked') }]);
});

test('an archive of 20,001 files is refused within the heap limit', async () => {
  const zip = await buildZip(
    Object.fromEntries(range(20_001).map((index) => [`${index}.gpx.gz`, ''])),
  );

  const { results } = await importFile(user, zip);

  expect(results).toMatchObject([{ reason: expect.stringContaining('limit is 20,000') }]);
});

test('a frame of 8 MB closes its socket as too large', async () => {
  const socket = await openSocket(cappedProcess.url, '/ws/me', user);

  socket.webSocket.send('['.repeat(8 * MB));

  await expect.poll(socket.getCloseCode).toBe(1009);
});
