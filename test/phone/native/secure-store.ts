// Behaves as the iOS keychain, the stricter of the two stores: it locks, and survives a reinstall.
import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = {
  items: new Map(),
  /** `unlocked`, `locked` or `before-first-unlock`. */
  lockState: 'unlocked',
};

function isReadable({ accessibility }) {
  if (keychain.lockState === 'locked') return accessibility === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  return keychain.lockState === 'unlocked';
}

installExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key) {
    const item = keychain.items.get(key);
    if (item && !isReadable(item)) throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    keychain.items.set(key, { value, accessibility: keychainAccessible });
  },
  async deleteValueWithKeyAsync(key) {
    keychain.items.delete(key);
  },
});

beforeEach(() => {
  keychain.items.clear();
  keychain.lockState = 'unlocked';
});
