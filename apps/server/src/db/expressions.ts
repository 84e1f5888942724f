import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * `column = any(values)`. Unlike `in (…)` it accepts an empty list, and its SQL text is the
 * same for any number of values, so one prepared statement serves them all.
 */
export function isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** The keyset condition `(columns) > (values)`, or `<` for a descending list. */
export function compareRow(
  columns: readonly string[],
  operator: '>' | '<',
  values: readonly (string | number)[],
): RawBuilder<SqlBool> {
  const references = columns.map((column) => sql.ref(column));
  return sql`(${sql.join(references)}) ${sql.raw(operator)} (${sql.join(values)})`;
}
