import type { KeyValueStorage } from '@turnout/client/platform/storage.ts';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

export const storage: KeyValueStorage = new SQLiteStorage('key-value.db');
