import { createApiClient } from '@turnout/domain/api/client.ts';
import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import type { Platform } from '../../platform/platform.ts';
import { readJson } from '../../platform/storage.ts';
import type { Credentials } from './services.ts';

// The secure store is small, so it holds the token alone and the user's record is stored beside it.
const USER_KEY = 'signed-in-user';

/** Null when nobody is signed in. Rejects when the storage cannot be read. */
export async function readCredentials(platform: Platform): Promise<Credentials | null> {
  const { serverUrl, network, storage, tokenStorage } = platform;
  const [token, user] = await Promise.all([
    tokenStorage.readToken(),
    readJson<Me>(storage, USER_KEY),
  ]);
  if (!token) return null;
  if (user) return { token, user };

  // The record was evicted by the browser, damaged, or never written to a full storage.
  try {
    return {
      token,
      user: await createApiClient({ serverUrl, fetch: network.fetch, token }).getMe(),
    };
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) return null;
    throw error;
  }
}

export async function writeCredentials(
  platform: Platform,
  { token, user }: Credentials,
): Promise<void> {
  // A full storage must not prevent sign-in, nor leave another user's record beside this token.
  await writeUser(platform, user).catch(() => platform.storage.removeItem(USER_KEY));
  await platform.tokenStorage.writeToken(token);
}

export function writeUser({ storage }: Platform, user: Me): Promise<void> {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteCredentials({ storage, tokenStorage }: Platform): Promise<void> {
  await tokenStorage.deleteToken();
  await storage.removeItem(USER_KEY);
}
