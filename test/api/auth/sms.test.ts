import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createFakeSmsSender, parseSecrets } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const sms = createFakeSmsSender();
const server = await startTestServer({ sms });
afterAll(server.close);

async function requestSmsSecrets(address, e164Number) {
  await server.anonymousApi.requestCode({ body: address });
  return parseSecrets(sms.messages.findLast(({ to }) => to === e164Number).text);
}

async function signInBySms(address, e164Number) {
  const { code } = await requestSmsSecrets(address, e164Number);
  const { user } = await server.anonymousApi.signIn({ body: { ...address, code } });
  return user;
}

test.each([
  ['+447700900123', undefined, '+447700900123'],
  [' +44 (0)7700 900-123 ', 'US', '+447700900123'],
  ['0044 7700 900123', undefined, '+447700900123'],
  ['07700 900123', 'gb', '+447700900123'],
  ['\u202A+44\u00A07700\u00A0900123\u202C', undefined, '+447700900123'],
  ['(202) 555.0123', 'US', '+12025550123'],
])('%j in region %s signs in as %s', async (phone, region, expected) => {
  expect(await signInBySms({ phone, region }, expected)).toMatchObject({ phone: expected });
});

test.each(['07700 900123', '+44 77', 'call me', '\0'])(
  '%j with no region is refused',
  async (phone) => {
    await expect(server.anonymousApi.requestCode({ body: { phone } })).rejects.toMatchObject({
      fields: { phone: expect.stringContaining('country code') },
    });
  },
);

test('the link in a text message signs in', async () => {
  const phone = '+447700900456';
  const { linkToken } = await requestSmsSecrets({ phone }, phone);

  const { user } = await server.anonymousApi.signIn({ body: { linkToken } });

  expect(user).toMatchObject({ phone, email: null });
});

test('300 people on one network can all sign up at once', async () => {
  const phones = range(500, 800).map((suffix) => `+447700900${suffix}`);

  const users = await Promise.all(phones.map((phone) => signInBySms({ phone }, phone)));

  expect(users.map(({ phone }) => phone)).toEqual(phones);
});
