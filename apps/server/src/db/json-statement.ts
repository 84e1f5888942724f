import assert from 'node:assert/strict';
import { sql, type AliasedRawBuilder, type Expression, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';
import { defineStatement, type Placeholders } from './statement.ts';

/**
 * Evaluates `value` once for each execution, and returns a reference to the result. It hides the
 * value as `hideFromPlanner` does, without a parameter and a subquery for each use. `value` cannot
 * refer to another variable.
 */
export type DeclareVariable = <Value>(
  value: Expression<Value>,
  type:
    | 'bigint'
    | 'float8'
    | 'integer'
    | 'integer[]'
    | 'box[]'
    | 'jsonb'
    | 'text'
    | 'text[]'
    | 'timestamptz'
    | 'uuid'
    | 'uuid[]',
) => RawBuilder<Value>;

export type JsonBuilder<Input, Result> = (
  db: Database,
  input: Placeholders<Input>,
  declareVariable: DeclareVariable,
) => Expression<Result>;

/**
 * `defineStatement` for a result that PostgreSQL assembles as JSON, with the functions of `json.ts`.
 * One `JSON.parse` is several times faster than decoding the same rows field by field.
 */
export function defineJsonStatement<Input, Result>(
  buildJson: JsonBuilder<Input, Result>,
): (db: Database, input: Input) => Promise<Result> {
  const selectJsonRows = defineStatement((db, input: Placeholders<Input>) => {
    const { json, variables } = buildJsonQuery(db, input, buildJson);
    return sql<{ json: Result }>`select ${json} as json from ${variables}`;
  });

  return async (db, input) => {
    const [row] = await selectJsonRows(db, input);
    assert(row, 'A JSON statement must yield one row');
    return row.json;
  };
}

/** The expression of `buildJson`, and the subquery that holds the variables which it reads. */
export function buildJsonQuery<Input, Result>(
  db: Database,
  input: Placeholders<Input>,
  buildJson: JsonBuilder<Input, Result>,
): { json: Expression<Result>; variables: RawBuilder<unknown> } {
  const variables: AliasedRawBuilder<unknown, string>[] = [];
  const json = buildJson(db, input, (value, type) => {
    const name = `variable${variables.length}`;
    variables.push(sql`${value}::${sql.raw(type)}`.as(name));
    return sql.ref(name);
  });
  // `offset 0` keeps the planner from replacing each reference with its expression.
  return { json, variables: sql`(select ${sql.join(variables)} offset 0) as variables` };
}
