import { afterAll, describe, expect, test } from 'vitest';
import {
  createEmailAddress,
  requestSecrets,
  signInByCode,
  STRONG_PASSWORD,
} from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const newPassword = 'another long phrase';

function signIn(body) {
  return server.anonymousApi.signIn({ body });
}

function createPasswordAccount(password = STRONG_PASSWORD) {
  return signInByCode(server, createEmailAddress(), password);
}

describe('signing in', () => {
  test('a password set with the first code signs in', async () => {
    const { id, email } = await createPasswordAccount();

    expect(await signIn({ email, password: STRONG_PASSWORD })).toMatchObject({ user: { id } });
  });

  test('a password is stored as an Argon2id hash', async () => {
    const { id } = await createPasswordAccount();

    const [user] = await server.db.selectFrom('users').selectAll().where('id', '=', id).execute();

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a wrong password, an account with none and an unknown address fail alike', async () => {
    const emails = [
      (await createPasswordAccount()).email,
      (await signInByCode(server, createEmailAddress())).email,
      createEmailAddress(),
    ];

    for (const email of emails) {
      await expect(signIn({ email, password: newPassword })).rejects.toMatchObject({
        code: 'sign-in-failed',
        message: 'Sign-in failed, try again',
        fields: undefined,
      });
    }
  });

  test('composed and decomposed accents are the same password', async () => {
    const { id, email } = await createPasswordAccount('café by the canal'.normalize('NFC'));

    const { user } = await signIn({ email, password: 'café by the canal'.normalize('NFD') });

    expect(user.id).toBe(id);
  });

  test.each([
    ['too short', 'a1b2c3d', 'at least 8'],
    ['too long', 'ab'.repeat(65), 'at most 128'],
    ['common', 'Password1', 'too common'],
    ['one repeated character', '          ', 'too common'],
  ])(
    'a password that is %s is refused and leaves the code usable',
    async (_name, password, reason) => {
      const email = createEmailAddress();
      const { code } = await requestSecrets(server, email);

      await expect(signIn({ email, code, password })).rejects.toMatchObject({
        fields: { password: expect.stringContaining(reason) },
      });

      expect(await signIn({ email, code })).toMatchObject({ user: { email } });
    },
  );

  test('a code with no password keeps the password and the other sessions', async () => {
    const firstDevice = await createPasswordAccount();

    await signInByCode(server, firstDevice.email);

    expect(await firstDevice.api.getMe()).toMatchObject({ hasPassword: true });
  });
});

describe('resetting by code', () => {
  test('the old password stops working', async () => {
    const { email } = await createPasswordAccount();

    await signInByCode(server, email, newPassword);

    await expect(signIn({ email, password: STRONG_PASSWORD })).rejects.toThrow('Sign-in failed');
  });

  test('the other sessions end', async () => {
    const firstDevice = await createPasswordAccount();

    await signInByCode(server, firstDevice.email, newPassword);

    await expect(firstDevice.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('changing while signed in', () => {
  test('the current password allows a change', async () => {
    const { api, email } = await createPasswordAccount();

    await api.changePassword({ body: { password: STRONG_PASSWORD, newPassword } });

    expect(await signIn({ email, password: newPassword })).toMatchObject({ user: { email } });
  });

  test('a fresh code allows a first password', async () => {
    const { api, email } = await signInByCode(server, createEmailAddress());
    const { code } = await requestSecrets(server, email);

    const me = await api.changePassword({ body: { code, newPassword } });

    expect(me.hasPassword).toBe(true);
  });

  test('a session alone is not proof', async () => {
    const { api } = await signInByCode(server, createEmailAddress());

    await expect(api.changePassword({ body: { newPassword } })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test("another address's code is not proof", async () => {
    const { api } = await createPasswordAccount();
    const { code } = await requestSecrets(server, createEmailAddress());

    await expect(api.changePassword({ body: { code, newPassword } })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a wrong current password is refused on its field', async () => {
    const { api } = await createPasswordAccount();

    await expect(
      api.changePassword({ body: { password: 'not my password', newPassword } }),
    ).rejects.toMatchObject({
      code: 'forbidden',
      fields: { password: "That isn't your current password" },
    });
  });

  test('only the session that made the change stays', async () => {
    const firstDevice = await createPasswordAccount();
    const secondDevice = await signInByCode(server, firstDevice.email);

    await secondDevice.api.changePassword({ body: { password: STRONG_PASSWORD, newPassword } });

    await expect(firstDevice.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await secondDevice.api.getMe()).toMatchObject({ id: firstDevice.id });
  });
});
