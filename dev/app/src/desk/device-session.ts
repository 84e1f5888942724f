import { clearStorage } from '@turnout/client/core/scoped-storage.ts';
import { readCredentials, writeCredentials } from '@turnout/client/core/session/credentials.ts';
import type { Platform } from '@turnout/client/platform/platform.ts';
import { createApiClient } from '@turnout/domain/api/client.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import type { SampleAccount } from '../control-contract.ts';

const INITIALIZED_KEY = 'desk-initialized';

/** Returns the device to a fresh install, signed in as `account` unless that is null. */
export async function resetDevice(
  platform: Platform,
  account: SampleAccount | null,
): Promise<void> {
  await clearStorage(platform.storage);
  await platform.storage.setItem(INITIALIZED_KEY, 'true');
  if (!account) return;
  // Uses the desk's own `fetch`, so it works while the device is switched offline.
  const api = createApiClient({ serverUrl: platform.serverUrl, fetch });
  const { email, password } = account;
  await writeCredentials(platform, await api.signIn({ body: { email, password } }));
}

/** The user signed in on the device. On its first use, that is `defaultAccount`. */
export async function loadDeviceUser(
  platform: Platform,
  defaultAccount: SampleAccount | null,
): Promise<Me | null> {
  const isInitialized = (await platform.storage.getItem(INITIALIZED_KEY)) !== null;
  if (!isInitialized) await resetDevice(platform, defaultAccount);
  const credentials = await readCredentials(platform);
  return credentials?.user ?? null;
}
