import { describe, expect, test } from '@jest/globals';
import { storage } from '../../../apps/phone/src/adapters/storage.ts';
import { tokenStorage } from '../../../apps/phone/src/adapters/token-storage.ts';
import { keychain } from '../native/secure-store.ts';
import { clearDatabases } from '../native/sqlite.ts';

describe('key-value storage', () => {
  test('returns the last value written to a key', async () => {
    await storage.setItem('query:["feed"]', 'first');
    await storage.setItem('query:["feed"]', "Café d'été 🏃");
    expect(await storage.getItem('query:["feed"]')).toBe("Café d'été 🏃");
  });

  test('returns null for a missing key', async () => {
    expect(await storage.getItem('missing')).toBeNull();
  });

  test('lists the keys that have not been removed', async () => {
    await storage.setItem('kept', '1');
    await storage.setItem('removed', '2');
    await storage.removeItem('removed');
    expect(await storage.getAllKeys()).toEqual(['kept']);
  });

  test('has functions that work when detached from the object', async () => {
    const { getItem, setItem } = storage;
    await setItem('key', 'value');
    expect(await getItem('key')).toBe('value');
  });
});

describe('token storage', () => {
  test('reads the token while the phone is locked', async () => {
    await tokenStorage.writeToken('token');
    keychain.lockState = 'locked';
    expect(await tokenStorage.readToken()).toBe('token');
  });

  test('keeps the token when a read fails before the first unlock', async () => {
    await tokenStorage.writeToken('token');
    keychain.lockState = 'before-first-unlock';
    await expect(tokenStorage.readToken()).rejects.toThrow('not allowed');
    keychain.lockState = 'unlocked';
    expect(await tokenStorage.readToken()).toBe('token');
  });

  test('returns null after the token is deleted', async () => {
    await tokenStorage.writeToken('token');
    await tokenStorage.deleteToken();
    expect(await tokenStorage.readToken()).toBeNull();
  });

  test('deletes a token left by a previous installation', async () => {
    await tokenStorage.writeToken('token');
    clearDatabases();
    expect(await tokenStorage.readToken()).toBeNull();
    expect(keychain.items.size).toBe(0);
  });

  test('writes nothing to the key-value storage, which the app may clear', async () => {
    await tokenStorage.writeToken('token');
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
