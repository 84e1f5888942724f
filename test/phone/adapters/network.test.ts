import { describe, expect, jest, test } from '@jest/globals';
import { createApiClient } from '@turnout/domain/api/client.ts';
import { NetworkError } from '@turnout/domain/api/errors.ts';
import { network } from '../../../apps/phone/src/adapters/network.ts';
import { parseServerUrl } from '../../../apps/phone/src/server-url.ts';
import { setConnected } from '../native/network.ts';
import { createUser, serverUrl } from '../support/server.ts';

async function createPhoneApi() {
  const { token } = await createUser();
  return createApiClient({ serverUrl, fetch: network.fetch, token });
}

describe('requests', () => {
  test('carry a UTF-8 body to the server and back', async () => {
    const api = await createPhoneApi();
    const me = await api.updateMe({ body: { displayName: 'Zoë 山田' } });
    expect(me.displayName).toBe('Zoë 山田');
  });

  test('reject with NetworkError while the phone is offline', async () => {
    const api = await createPhoneApi();
    setConnected(false);
    await expect(api.getMe()).rejects.toBeInstanceOf(NetworkError);
  });
});

test('connectivity changes are reported until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToChanges(listener);
  setConnected(false);
  setConnected(true);
  unsubscribe();
  setConnected(false);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a repeated state, which Android sends when the signal strength changes, is not reported', () => {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToChanges(listener);
  setConnected(true);
  unsubscribe();
  expect(listener).not.toHaveBeenCalled();
});

describe('the server URL setting', () => {
  test.each([
    ['https://Turnout.example/', 'https://turnout.example'],
    ['http://192.0.2.10:3000', 'http://192.0.2.10:3000'],
  ])('%s is read as %s', (value, expected) => {
    expect(parseServerUrl(value)).toBe(expected);
  });

  test.each([undefined, '', 'turnout.example', 'localhost:3000'])(
    '%p is refused by name',
    (value) => {
      expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL must be');
    },
  );
});
