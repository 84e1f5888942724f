/** The part of expo-sqlite's database that the phone's fix table uses, on a `node:sqlite` connection. */
export function toExpoDatabase(connection) {
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, ...values) => connection.prepare(sql).run(...values.flat()),
    getAllAsync: async (sql, ...values) => connection.prepare(sql).all(...values.flat()),
  };
}

/** The SQL statements that recreate the database of `connection`. */
export function dumpSqliteDatabase(connection) {
  const queryRows = (sql) => connection.prepare(sql).all();
  const [{ user_version: version }] = queryRows('pragma user_version');
  const definitions = queryRows('select type, name, sql from sqlite_schema where sql is not null');
  const insertions = definitions
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const literals = queryRows(`pragma table_info(${name})`).map(
        (column) => `quote(${column.name})`,
      );
      return queryRows(`select ${literals.join()} from ${name}`).map(
        (row) => `insert into ${name} values (${Object.values(row).join(', ')})`,
      );
    });
  return [`pragma user_version = ${version}`, ...definitions.map(({ sql }) => sql), ...insertions]
    .map((statement) => `${statement};\n`)
    .join('');
}
