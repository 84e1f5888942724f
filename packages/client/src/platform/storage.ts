import { attempt } from 'es-toolkit/util/attempt';

/** Durable string storage. A write has reached the disk when its promise resolves. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

/** Null when the value is missing or damaged. The caller vouches for `Value`, having written it. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  const [, value] = attempt(() => JSON.parse(json ?? 'null') as Value | null);
  return value;
}

/** Holds the session token only. `readToken` rejects when the store is locked or unreadable. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
