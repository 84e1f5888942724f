import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import {
  createEmailAddress,
  readSecrets,
  requestSecrets,
  signInByCode,
  STRONG_PASSWORD,
  toWrongCode,
} from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
const secondProcess = await startServerProcess(server.environment);
afterAll(async () => {
  await secondProcess.stop();
  await server.close();
});

const apis = [server.anonymousApi, createTestApiClient(secondProcess)];

function signIn(body) {
  return server.anonymousApi.signIn({ body });
}

/** Sends concurrent requests through both processes, and counts their outcomes by error code. */
async function sendConcurrently(requestCount, endpointName, body) {
  const results = await Promise.allSettled(
    range(requestCount).map((index) => apis[index % apis.length][endpointName]({ body })),
  );
  return countBy(results, ({ reason }) => reason?.code ?? 'ok');
}

/** Requests a code and guesses it wrongly `guessCount` times. */
async function guessNewCode(email, guessCount) {
  const secrets = await requestSecrets(server, email);
  const outcomes = await sendConcurrently(guessCount, 'signIn', {
    email,
    code: toWrongCode(secrets.code),
  });
  return { ...secrets, outcomes };
}

test('a code works as the fifth guess', async () => {
  const email = createEmailAddress();
  const { code } = await guessNewCode(email, 4);

  expect(await signIn({ email, code })).toMatchObject({ user: { email } });
});

test('a code fails as the sixth guess', async () => {
  const email = createEmailAddress();
  const { code } = await guessNewCode(email, 5);

  await expect(signIn({ email, code })).rejects.toMatchObject({ code: 'sign-in-failed' });
});

test('of 40 concurrent code guesses, 10 are evaluated', async () => {
  const { outcomes } = await guessNewCode(createEmailAddress(), 40);

  expect(outcomes).toEqual({ 'sign-in-failed': 10, 'rate-limited': 30 });
});

test('password guesses are limited alike for known and unknown addresses', async () => {
  const owner = await signInByCode(server, createEmailAddress(), STRONG_PASSWORD);

  for (const email of [owner.email, createEmailAddress()]) {
    const outcomes = await sendConcurrently(25, 'signIn', { email, password: 'a wrong guess' });

    expect(outcomes).toEqual({ 'sign-in-failed': 10, 'rate-limited': 15 });
  }
});

test('a new code does not reset the failures of an address', async () => {
  const email = createEmailAddress();
  await guessNewCode(email, 5);
  await guessNewCode(email, 5);

  await expect(signInByCode(server, email)).rejects.toMatchObject({
    code: 'rate-limited',
    message:
      'Too many wrong codes. The limit is 10 in 1 hour. Open the link in the message instead.',
  });
});

test('successful sign-ins do not count as failures', async () => {
  const email = createEmailAddress();
  for (let count = 0; count < 10; count += 1) await signInByCode(server, email);

  expect(await signInByCode(server, email)).toMatchObject({ email });
});

test('of 12 concurrent code requests for one address, 5 are sent', async () => {
  const outcomes = await sendConcurrently(12, 'requestCode', { email: createEmailAddress() });

  expect(outcomes).toEqual({ ok: 5, 'rate-limited': 7 });
});

test('a signed-in session has 10 guesses at the current password', async () => {
  const { api } = await signInByCode(server, createEmailAddress(), STRONG_PASSWORD);
  const body = { password: 'a wrong guess', newPassword: 'another long phrase' };

  const results = await Promise.allSettled(range(12).map(() => api.changePassword({ body })));

  expect(countBy(results, ({ reason }) => reason.code)).toEqual({
    forbidden: 10,
    'rate-limited': 2,
  });
});

describe('after a stranger exhausts every limit of an address', () => {
  async function createTargetedAccount() {
    const owner = await signInByCode(server, createEmailAddress(), STRONG_PASSWORD);
    const { email } = owner;
    await sendConcurrently(6, 'requestCode', { email });
    const code = toWrongCode(readSecrets(server, email).code);
    await sendConcurrently(11, 'signIn', { email, code });
    await sendConcurrently(11, 'signIn', { email, password: 'a wrong guess' });
    return owner;
  }

  test("the link in the owner's inbox signs in", async () => {
    const { id, email } = await createTargetedAccount();

    const { user } = await signIn({ linkToken: readSecrets(server, email).linkToken });

    expect(user.id).toBe(id);
  });

  test('the signed-in owner can change the password', async () => {
    const { id, api } = await createTargetedAccount();
    const body = { password: STRONG_PASSWORD, newPassword: 'another long phrase' };

    expect(await api.changePassword({ body })).toMatchObject({ id });
  });
});
