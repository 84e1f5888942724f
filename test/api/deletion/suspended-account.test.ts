import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { CODES_PER_ADDRESS } from '@turnout/server/features/auth/limits.ts';
import { suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { afterAll, expect, test } from 'vitest';
import {
  createEmailAddress,
  requestSecrets,
  signInByCode,
  STRONG_PASSWORD,
} from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

async function createSuspendedUser() {
  const user = await signInByCode(server, createEmailAddress(), STRONG_PASSWORD);
  await runInTransaction(createSystemContext(server.services), (ctx) =>
    suspendAccount(ctx, user.id),
  );
  return user;
}

function signInByPassword(email, password = STRONG_PASSWORD) {
  return server.anonymousApi.signIn({ body: { email, password } });
}

function findDeletionUrl({ email }) {
  const mail = server.mailbox.messages.findLast(({ recipients }) => recipients.includes(email));
  return /http\S+\/delete-account\/\S+/.exec(mail.text)?.[0];
}

async function requestDeletionUrl(user, signIn = signInByPassword) {
  await expect(signIn(user.email)).rejects.toMatchObject({ code: 'forbidden' });
  return findDeletionUrl(user);
}

function confirmDeletion(url) {
  return fetch(url, { method: 'POST', body: new URLSearchParams() });
}

function findUser({ id }) {
  return server.db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
}

test.each([
  ['password', signInByPassword],
  ['code', (email) => signInByCode(server, email)],
])('a refused sign-in by %s sends a link that deletes the account', async (_method, signIn) => {
  const user = await createSuspendedUser();

  const response = await confirmDeletion(await requestDeletionUrl(user, signIn));

  expect(await response.text()).toContain('Your account has been deleted');
  expect(await findUser(user)).toBeUndefined();
});

test('a wrong password sends no link', async () => {
  const user = await createSuspendedUser();

  await expect(signInByPassword(user.email, 'not the password')).rejects.toMatchObject({
    code: 'sign-in-failed',
  });

  expect(findDeletionUrl(user)).toBeUndefined();
});

test('the refusal still names the suspension once the limit on messages is reached', async () => {
  const user = await createSuspendedUser();
  for (let count = 0; count < CODES_PER_ADDRESS.maxCount; count += 1)
    await requestDeletionUrl(user);

  await expect(signInByPassword(user.email)).rejects.toThrow(/is suspended.*try again later/);
});

test('opening the link deletes nothing', async () => {
  const user = await createSuspendedUser();

  const response = await fetch(await requestDeletionUrl(user));

  expect(await response.text()).toContain('Delete for good');
  expect(await findUser(user)).toBeDefined();
});

test('an expired link deletes nothing', async () => {
  const user = await createSuspendedUser();
  const url = await requestDeletionUrl(user);
  await server.advanceClock({ minutes: 11 });

  expect((await confirmDeletion(url)).status).toBe(400);
  expect(await findUser(user)).toBeDefined();
});

test('the sign-in link of an account that is not suspended deletes nothing', async () => {
  const user = await signInByCode(server, createEmailAddress());
  const { linkToken } = await requestSecrets(server, user.email);

  await confirmDeletion(`${server.url}/delete-account/${linkToken}`);

  expect(await findUser(user)).toBeDefined();
});
