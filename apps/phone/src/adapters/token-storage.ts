import type { TokenStorage } from '@turnout/client/platform/storage.ts';
import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

const TOKEN_KEY = 'session-token';
const MARKER_KEY = 'has-written-token';

// With the default accessibility, a background task cannot read the token on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall and this database does not, so a token without the marker
// belongs to a previous installation. It is separate from `storage`, which the app may clear.
const installationStorage = new SQLiteStorage('installation.db');

async function readToken(): Promise<string | null> {
  if ((await installationStorage.getItem(MARKER_KEY)) === null) {
    await deleteToken();
    return null;
  }
  return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
}

async function writeToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
  await installationStorage.setItem(MARKER_KEY, 'true');
}

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
}

export const tokenStorage: TokenStorage = { readToken, writeToken, deleteToken };
