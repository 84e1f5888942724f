import type { KeyValueStorage } from '@turnout/client/platform/storage.ts';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

const database = new SQLiteStorage('key-value.db');

export const storage: KeyValueStorage = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: (key) => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
};
