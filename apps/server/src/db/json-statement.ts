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

type JsonBuilder<Input, Result> = (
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
  const selectJsonText = defineStatement((db, input: Placeholders<Input>) => {
    const variables: AliasedRawBuilder<unknown, string>[] = [];
    const json = buildJson(db, input, (value, type) => {
      const name = `variable${variables.length}`;
      variables.push(sql`${value}::${sql.raw(type)}`.as(name));
      return sql.ref(name);
    });
    // `offset 0` keeps the planner from replacing each reference with its expression.
    return sql<{ json: string | null }>`
      select ${json}::text as json from (select ${sql.join(variables)} offset 0) as variables
    `;
  });

  return async (db, input) => {
    const [row] = await selectJsonText(db, input);
    return JSON.parse(row?.json ?? 'null') as Result;
  };
}
