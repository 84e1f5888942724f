import type { KeyValueStorage } from '@turnout/client/platform/storage.ts';
import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('turnout', 'key-value');

export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
};
