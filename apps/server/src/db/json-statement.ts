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

export interface JsonRow {
  json: string | null;
}

/**
 * `defineStatement` for a result that PostgreSQL assembles as JSON, with the functions of `json.ts`.
 * One `JSON.parse` is several times faster than decoding the same rows field by field.
 */
export function defineJsonStatement<Input, Result>(
  buildJson: JsonBuilder<Input, Result>,
): (db: Database, input: Input) => Promise<Result> {
  const selectJsonRows = defineStatement((db, input: Placeholders<Input>) => {
    const { json, variables } = buildJsonQuery(db, input, buildJson);
    return sql<JsonRow>`select ${json} from ${variables}`;
  });

  return async (db, input) => {
    const [row] = await selectJsonRows(db, input);
    return parseJsonRow<Result>(row);
  };
}

/** The column of a `JsonRow`, and the subquery that holds the variables which it reads. */
export function buildJsonQuery<Input, Result>(
  db: Database,
  input: Placeholders<Input>,
  buildJson: JsonBuilder<Input, Result>,
): Record<'json' | 'variables', RawBuilder<unknown>> {
  const variables: AliasedRawBuilder<unknown, string>[] = [];
  const json = buildJson(db, input, (value, type) => {
    const name = `variable${variables.length}`;
    variables.push(sql`${value}::${sql.raw(type)}`.as(name));
    return sql.ref(name);
  });
  return {
    json: sql`${json}::text as json`,
    // `offset 0` keeps the planner from replacing each reference with its expression.
    variables: sql`(select ${sql.join(variables)} offset 0) as variables`,
  };
}

export function parseJsonRow<Result>(row: JsonRow | undefined): Result {
  return JSON.parse(row?.json ?? 'null') as Result;
}
