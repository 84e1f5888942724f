import { contract } from '@turnout/domain/api/contract.ts';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const user = await createUser(server);

async function sendProfileUpdate(body, headers = {}) {
  const response = await fetch(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      ...headers,
    },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

test('the health route needs no token', async () => {
  expect(await server.anonymousApi.getHealth()).toEqual({ status: 'ok' });
});

test('a private route refuses a request with no token', async () => {
  await expect(server.anonymousApi.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the OpenAPI document lists every endpoint of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();

  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);

  expect(operationIds.sort()).toEqual(Object.keys(contract).sort());
});

test('malformed JSON is refused', async () => {
  expect(await sendProfileUpdate('{')).toMatchObject({ status: 400, code: 'invalid-input' });
});

test('an empty JSON body counts as no body', async () => {
  expect(await sendProfileUpdate('')).toMatchObject({ status: 200, id: user.id });
});

test('a body over 1 MB is refused with the limit', async () => {
  expect(await sendProfileUpdate(' '.repeat(1024 * 1024 + 1))).toMatchObject({
    status: 413,
    message: expect.stringContaining('1 MB'),
  });
});

test('an impossible position header is refused', async () => {
  expect(await sendProfileUpdate('{}', { 'turnout-position': '91,0' })).toMatchObject({
    status: 400,
  });
});

test('a cursor that the server did not issue is refused', async () => {
  await expect(user.api.listMyEvents({ query: { cursor: 'invalid' } })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('a replayed write changes nothing and returns the present state', async () => {
  const sendFirstUpdate = () =>
    user.api.updateMe({ body: { displayName: 'First' } }, { idempotencyKey: 'update-1' });
  await sendFirstUpdate();
  await user.api.updateMe({ body: { displayName: 'Second' } });

  expect(await sendFirstUpdate()).toMatchObject({ displayName: 'Second' });
});

test('idempotency keys of different users do not collide', async () => {
  const otherUser = await createUser(server);
  await user.api.updateMe({ body: {} }, { idempotencyKey: 'shared' });

  const me = await otherUser.api.updateMe(
    { body: { displayName: 'Other' } },
    { idempotencyKey: 'shared' },
  );

  expect(me.displayName).toBe('Other');
});
