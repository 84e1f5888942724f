import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_ROUTE_POINT_COUNT } from '@turnout/domain/activities/route.ts';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { buildFixes } from '../../support/activities.ts';
import { createImage } from '../../support/photos.ts';
import { openSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const MB = 1024 * 1024;
const HEAP_LIMIT_MB = 192;
const CONCURRENT_REQUEST_COUNT = 4;

const server = await startTestServer();
const cappedProcess = await startServerProcess({
  ...server.environment,
  NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}`,
});
afterAll(async () => {
  await cappedProcess.stop('SIGKILL');
  await server.close();
});
const user = await createUser(server);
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
  ['posts', 1],
  ['activities', 8],
  ['photos', 15],
])('a body for /%s over %d MB is refused before it is sent', async (collection, limitMb) => {
  const upload = request(createUrl(collection), {
    method: 'PUT',
    headers: { ...headers, 'content-length': limitMb * MB + 1 },
  });
  onTestFinished(() => void upload.destroy());

  upload.flushHeaders();
  const [response] = await once(upload, 'response');

  expect(await json(response)).toEqual({
    code: 'too-large',
    message: expect.stringContaining(`${limitMb} MB`),
  });
});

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

test('a frame of 8 MB closes its socket as too large', async () => {
  const socket = await openSocket(cappedProcess.url, '/ws/me', user);

  socket.webSocket.send('['.repeat(8 * MB));

  await expect.poll(socket.getCloseCode).toBe(1009);
});
