import { afterAll, expect, test } from 'vitest';
import {
  createEmailAddress,
  readSecrets,
  requestSecrets,
  signInByCode,
} from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const SIGN_IN_FAILED = { code: 'sign-in-failed', message: 'Sign-in failed, try again' };

function signIn(body) {
  return server.anonymousApi.signIn({ body });
}

test('the first code creates an account whose token works', async () => {
  const email = createEmailAddress();

  const { api } = await signInByCode(server, email);

  expect(await api.getMe()).toMatchObject({ email, hasPassword: false, homeLabel: null });
});

test('requesting a code creates no account', async () => {
  const email = createEmailAddress();

  await requestSecrets(server, email);

  const users = server.db.selectFrom('users').select('id').where('email', '=', email);
  expect(await users.execute()).toEqual([]);
});

test('an address ignores case and outer spaces', async () => {
  const { id, email } = await signInByCode(server, createEmailAddress());
  const typedEmail = `  ${email.toUpperCase()} `;

  await server.anonymousApi.requestCode({ body: { email: typedEmail } });
  const { user } = await signIn({ email: typedEmail, code: readSecrets(server, email).code });

  expect(user.id).toBe(id);
});

test.each([
  'no-at-sign',
  'name@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'nul\0@example.com',
  `${'a'.repeat(250)}@example.com`,
])('the address %j is refused on its field', async (email) => {
  await expect(server.anonymousApi.requestCode({ body: { email } })).rejects.toMatchObject({
    code: 'invalid-input',
    fields: { email: expect.stringContaining('Enter an e-mail address') },
  });
});

test('a code may be typed with spaces', async () => {
  const email = createEmailAddress();
  const { code } = await requestSecrets(server, email);

  const { user } = await signIn({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` });

  expect(user.email).toBe(email);
});

test('of concurrent uses of a code and its link, exactly one succeeds', async () => {
  const email = createEmailAddress();
  const { code, linkToken } = await requestSecrets(server, email);
  const bodies = [{ email, code }, { linkToken }, { email, code }, { linkToken }];

  const results = await Promise.allSettled(bodies.map(signIn));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code does not prove another address', async () => {
  const { code } = await requestSecrets(server, createEmailAddress());

  await expect(signIn({ email: createEmailAddress(), code })).rejects.toMatchObject(SIGN_IN_FAILED);
});

test('a code works after 9 minutes', async () => {
  const email = createEmailAddress();
  const { code } = await requestSecrets(server, email);

  await server.advanceClock({ minutes: 9 });

  expect(await signIn({ email, code })).toMatchObject({ user: { email } });
});

test('a code and its link expire after 10 minutes, before any sweep', async () => {
  const email = createEmailAddress();
  const { code, linkToken } = await requestSecrets(server, email);

  server.clock.advanceBy(10 * 60_000);

  await expect(signIn({ email, code })).rejects.toMatchObject(SIGN_IN_FAILED);
  await expect(signIn({ linkToken })).rejects.toMatchObject(SIGN_IN_FAILED);
});

test('a link still works after a newer code is requested', async () => {
  const email = createEmailAddress();
  const { linkToken } = await requestSecrets(server, email);
  await requestSecrets(server, email);

  expect(await signIn({ linkToken })).toMatchObject({ user: { email } });
});

test('signing in invalidates the earlier links', async () => {
  const email = createEmailAddress();
  const { linkToken } = await requestSecrets(server, email);

  await signInByCode(server, email);

  await expect(signIn({ linkToken })).rejects.toMatchObject(SIGN_IN_FAILED);
});

test('neither the code nor the link token is stored in clear text', async () => {
  const email = 'hashed@example.com';
  const { code, linkToken } = await requestSecrets(server, email);

  const row = await server.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('address', '=', email)
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain(code);
  expect(JSON.stringify(row)).not.toContain(linkToken);
});

test('a phone number is refused when the server has no SMS sender', async () => {
  await expect(
    server.anonymousApi.requestCode({ body: { phone: '+44 7700 900123' } }),
  ).rejects.toMatchObject({ fields: { phone: expect.stringContaining("aren't available") } });
});

test.each([
  ['set-password', 'is your code to set a new Turnout password'],
  ['delete-account', 'is your code to delete your Turnout account'],
])('a code for %s names its purpose, and has no sign-in link', async (purpose, expectedText) => {
  const { api, email } = await signInByCode(server, createEmailAddress());

  await api.requestOwnCode({ body: { purpose } });

  expect(server.mailbox.messages.at(-1).subject).toContain(expectedText);
  expect(readSecrets(server, email).linkUrl).toBeUndefined();
});

test('a session that uses up its codes does not prevent signing in', async () => {
  const { api, email } = await signInByCode(server, createEmailAddress());
  const requestOwnCode = () => api.requestOwnCode({ body: { purpose: 'set-password' } });
  for (let count = 0; count < 5; count += 1) await requestOwnCode();
  await expect(requestOwnCode()).rejects.toMatchObject({ code: 'rate-limited' });

  expect(await signInByCode(server, email)).toMatchObject({ email });
});
