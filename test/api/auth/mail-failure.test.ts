import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { createEmailAddress, requestSecrets } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer({ logger: pino({ level: 'silent' }) });
afterAll(server.close);

const email = createEmailAddress();
const { code } = await requestSecrets(server, email);
await server.mailbox.close();

test('failed deliveries are reported, and do not use up the limit of the address', async () => {
  const body = { email: createEmailAddress() };

  for (let attempt = 0; attempt < 6; attempt += 1) {
    await expect(server.anonymousApi.requestCode({ body })).rejects.toMatchObject({
      code: 'unavailable',
      message: expect.stringContaining("couldn't send your code"),
    });
  }
});

test('a failed delivery leaves the previous code usable', async () => {
  await expect(server.anonymousApi.requestCode({ body: { email } })).rejects.toThrow();

  const { user } = await server.anonymousApi.signIn({ body: { email, code } });

  expect(user.email).toBe(email);
});
