import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { contract } from '@turnout/domain/api/contract.ts';
import { binaryBodySchema } from '@turnout/domain/api/endpoint.ts';
import {
  API_PREFIX,
  IDEMPOTENCY_KEY_HEADER,
  POSITION_HEADER,
} from '@turnout/domain/api/protocol.ts';
import { mapValues, omitBy, uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createImage } from '../../support/photos.ts';
import { openRawSocket, openThreadSocket } from '../../support/sockets.ts';
import { createMatrix } from '../access/matrix.ts';
import { startScenario } from '../access/scenario.ts';
import { anyBadValue, badCursor, RUN_FACTOR, RUN_OPTIONS, toJson } from './bad-values.ts';
import { createMutationArbitrary, listNodes } from './mutations.ts';

const RUNS_PER_FIELD = 4;

const scenario = await startScenario();
const { server, users, snapshot, event } = scenario;
afterEach(snapshot.revertChanges);
afterAll(server.close);

/** One for each endpoint and set of body fields in the access matrix. */
const validRequests = uniqBy(
  createMatrix(scenario)
    .filter(({ roles }) => roles.length > 0)
    .map(({ name, roles: [role], getInput }) => ({ name, role, ...getInput(users[role]) })),
  ({ name, body = {} }) => [name, ...Object.keys(contract[name].body?.shape ? body : {})].join(),
).map(addOmittedFields);

/** Gives the request every field of its contract, so that optional ones are mutated too. */
function addOmittedFields({ name, role, ...input }) {
  const [params, query, body] = ['params', 'query', 'body'].map((part) => {
    const shape = contract[name][part]?.shape;
    return shape ? mapValues(shape, (_schema, key) => input[part]?.[key]) : input[part];
  });
  const headers = { [POSITION_HEADER]: '53.8,-1.55', [IDEMPOTENCY_KEY_HEADER]: '' };
  return { name, role, params, query, body, headers };
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : (toJson(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}

async function assertNoServerError({ name, role, params, query = {}, body, headers }) {
  const endpoint = contract[name];
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_match, key) => encodeValue(params[key]));
  const search = Object.entries(omitBy(query, (value) => value === undefined))
    .map(([key, value]) => `${key}=${encodeValue(value)}`)
    .join('&');
  const response = await fetch(`${server.url}${API_PREFIX}${path}?${search}`, {
    method: endpoint.method,
    headers: {
      ...mapValues(headers, (value) => encodeValue(value).replaceAll('%2C', ',')),
      authorization: `Bearer ${users[role].token}`,
      'content-type': 'application/json',
    },
    body: body instanceof Uint8Array ? body : toJson(body),
  });
  const responseText = await response.text();
  if (response.ok && endpoint.method !== 'GET') await snapshot.revertChanges();

  expect(response.status, responseText).toBeLessThan(500);
}

function assertForAll(arbitrary, runCount, assertValue) {
  const options = { ...RUN_OPTIONS, numRuns: runCount * RUN_FACTOR };
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), options);
}

/** `bytes` cut off at any length, or with one byte replaced. */
function createDamagedFileArbitrary(bytes) {
  const index = fc.nat(bytes.length - 1);
  return fc.oneof(
    index.map((length) => bytes.subarray(0, length)),
    fc.tuple(index, fc.nat(255)).map((replacement) => new Uint8Array(bytes).with(...replacement)),
  );
}

describe('no server error comes of', () => {
  test.each(validRequests)('bad values in a request to $name', (request) => {
    const nodes = listNodes(request).filter(
      ({ path, value }) => path.length > 1 || (path[0] === 'body' && value !== undefined),
    );
    const badRequest = createMutationArbitrary(request, nodes);

    return assertForAll(badRequest, nodes.length * RUNS_PER_FIELD, assertNoServerError);
  });

  test.each(validRequests.filter(({ query = {} }) => 'cursor' in query))(
    'a forged cursor for $name',
    (request) =>
      assertForAll(badCursor, 40, (cursor) =>
        assertNoServerError({ ...request, query: { ...request.query, cursor } }),
      ),
  );

  test.each(validRequests.filter(({ name }) => contract[name].body === binaryBodySchema))(
    'a damaged file sent to $name',
    (request) =>
      assertForAll(createDamagedFileArbitrary(request.body), 20, (body) =>
        assertNoServerError({ ...request, body }),
      ),
  );

  test.each(['png', 'webp', 'gif', 'avif'])('a damaged %s photo', async (format) => {
    const request = validRequests.find(({ name }) => name === 'uploadPhoto');
    const bytes = await createImage().toFormat(format).toBuffer();

    await assertForAll(createDamagedFileArbitrary(bytes), 15, (body) =>
      assertNoServerError({ ...request, body }),
    );
  });

  test.each([
    '/cards/',
    '/delete-account/',
    '/redemptions/',
    '/unsubscribe?token=',
    '/share/event/',
    '/share/invite/',
  ])('a bad token after %s', (prefix) =>
    assertForAll(
      fc.tuple(fc.constantFrom('GET', 'POST'), anyBadValue),
      40,
      async ([method, token]) => {
        const response = await fetch(server.url + prefix + encodeValue(token), { method });

        expect(response.status, await response.text()).toBeLessThan(500);
      },
    ),
  );
});

test('a bad first frame closes the socket as unauthenticated', () => {
  const badFrame = createMutationArbitrary({ type: 'auth', token: 'invalid' });

  return assertForAll(badFrame, 30, async (frame) => {
    const { webSocket } = await openRawSocket(server.url, '/ws/me');

    webSocket.send(toJson(frame));

    expect(await once(webSocket, 'close')).toMatchObject([{ code: 4401 }]);
  });
});

test('bad frames cause no internal error, and leave the socket usable', async () => {
  const socket = await openThreadSocket(server.url, event.threadId, users.host);
  const validFrame = {
    type: 'msg',
    id: undefined,
    text: 'Hello',
    photoUrl: scenario.unattachedPhotoUrl,
  };
  const options = { ...RUN_OPTIONS, numRuns: 300 };
  const badFrames = (await fc.sample(createMutationArbitrary(validFrame), options)).map(toJson);
  const lastText = randomUUID();

  // A frame over 16 kB closes the socket.
  for (const json of badFrames.filter((json = '') => json.length < 16_000))
    socket.webSocket.send(json);
  socket.sendFrame({ type: 'msg', text: lastText });

  await expect.poll(socket.listTexts).toContain(lastText);
  expect(socket.listFrames('error').map(({ code }) => code)).not.toContain('internal');
});
