import type { KeyValueStorage } from '../platform/storage.ts';

/** A view of `storage` that holds only the keys under `scope`. */
export function scopeStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () => {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** Parses every value in `storage`. The caller vouches for `Value`, having written them. */
export async function readAllJson<Value>(storage: KeyValueStorage): Promise<Value[]> {
  const keys = await storage.getAllKeys();
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return texts.filter((text) => text !== null).map((text) => JSON.parse(text) as Value);
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
