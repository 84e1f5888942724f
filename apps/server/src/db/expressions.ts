import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** A value, or an expression that yields one, such as a placeholder of `defineStatement`. */
export type Operand<Value> = Value | Expression<Value>;

/**
 * `column = any(values)`. Unlike `in (…)` it accepts an empty list, and its SQL text is the
 * same for any number of values, so one prepared statement serves them all.
 */
export function isAnyOf(
  column: string,
  values: Operand<readonly (string | number)[]>,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** The keyset condition `(columns) > (values)`, or `<` for a descending list. */
export function compareRow(
  columns: readonly string[],
  operator: '>' | '<',
  values: readonly Operand<string | number>[],
): RawBuilder<SqlBool> {
  const references = columns.map((column) => sql.ref(column));
  return sql`(${sql.join(references)}) ${sql.raw(operator)} (${sql.join(values)})`;
}

/**
 * PostgreSQL plans a prepared statement again on each execution if its parameters' values lower the
 * estimated cost. Where planning takes longer than running, this subquery hides the value.
 */
export function hideFromPlanner<Value>(
  value: Operand<Value>,
  type: 'jsonb' | 'timestamptz' | 'text' | 'uuid' | 'uuid[]',
): RawBuilder<Value> {
  // Without the outer cast, `any(…)` would read the subquery as a set of rows.
  return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** Makes `condition` a filter, where the planner would otherwise choose an index that is slower. */
export function preventIndexUse(condition: Expression<SqlBool>): RawBuilder<SqlBool> {
  return sql`(${condition}) is true`;
}
