import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDevice } from '../../support/device.ts';
import { requestSecrets, toWrongCode } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
let device, fetchSpy, code;

beforeEach(async () => {
  const user = await createUser(server);
  device = createDevice(server, []);
  fetchSpy = vi.spyOn(device.platform.network, 'fetch');
  await device.signIn(user);
  // Signing in refreshes the user's record, and that request must end before the account does.
  await expect.poll(() => fetchSpy).toHaveResolved();
  fetchSpy.mockClear();
  ({ code } = await requestSecrets(server, user.email));
});

afterEach(() => device.auth.close());

function deleteAccount(body) {
  return device.session.sendFinalRequest((api) => api.deleteMe({ body }));
}

test('no request follows the deletion of the account', async () => {
  await Promise.allSettled([deleteAccount({ code }), device.session.api.getMe()]);
  await device.auth.signOut();

  expect(fetchSpy.mock.calls).toMatchObject([[`${server.url}/api/me`, { method: 'DELETE' }]]);
});

test('a request that waited for a refused deletion is sent', async () => {
  const results = await Promise.allSettled([
    deleteAccount({ code: toWrongCode(code) }),
    device.session.api.getMe(),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
