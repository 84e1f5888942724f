// The asynchronous half of expo-sqlite's native API, on Node's in-memory SQLite.
import { DatabaseSync } from 'node:sqlite';
import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

const connectionsByPath = new Map();

class NativeDatabase {
  constructor(path) {
    if (!connectionsByPath.has(path)) connectionsByPath.set(path, new DatabaseSync(':memory:'));
    this.connection = connectionsByPath.get(path);
  }
  async initAsync() {}
  async closeAsync() {}
  async execAsync(sql) {
    this.connection.exec(sql);
  }
  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
    nativeStatement.statement.setReturnArrays(true);
  }
}

class NativeStatement {
  async runAsync({ connection }, values, blobs, isPositional) {
    const parameters = { ...values, ...blobs };
    this.rows = this.statement.all(...(isPositional ? Object.values(parameters) : [parameters]));
    const counters = connection
      .prepare('select changes() as changes, last_insert_rowid() as lastInsertRowId')
      .get();
    return { ...counters, firstRowValues: this.rows.shift() };
  }
  async stepAsync() {
    return this.rows.shift();
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }
  async finalizeAsync() {}
}

installExpoModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
});

/** Has the effect of a reinstall. Tables are emptied, not dropped, since the app keeps its connections. */
export function clearDatabases() {
  for (const connection of connectionsByPath.values()) {
    const tables = connection.prepare("select name from sqlite_schema where type = 'table'").all();
    for (const { name } of tables) connection.exec(`delete from "${name}"`);
  }
}

beforeEach(clearDatabases);
