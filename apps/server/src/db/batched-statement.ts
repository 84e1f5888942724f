import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';
import { hideFromPlanner } from './expressions.ts';
import { isolateFailures } from './failure-isolation.ts';
import { describeShape, mapParameters } from './input-shape.ts';
import { buildJsonQuery, type JsonBuilder } from './json-statement.ts';
import { defineStatement, type Placeholders } from './statement.ts';

/** A batch runs on one connection, so a larger one would leave PostgreSQL's other cores idle. */
const MAX_BATCH_SIZE = 3;

type Statement<Input, Result> = (db: Database, input: Input) => Promise<Result>;

/**
 * `defineJsonStatement` for a read whose plan is so large that starting it is much of the cost. Up to
 * `MAX_BATCH_SIZE` calls of one tick, with inputs of one shape, share an execution. The input travels as
 * JSON, so it cannot hold a bigint, and a field is `text` or `text[]` until `declareVariable` casts it.
 */
export function defineBatchedJsonStatement<Input, Result>(
  buildJson: JsonBuilder<Input, Result>,
): Statement<Input, Result> {
  const getStatement = memoize(
    (input: Input) => batchCalls(defineBatchStatement(buildJson, input)),
    {
      getCacheKey: describeShape,
    },
  );
  return (db, input) => getStatement(input)(db, input);
}

/** Evaluates `buildJson` for each of several inputs that have the shape of `sampleInput`. */
function defineBatchStatement<Input, Result>(
  buildJson: JsonBuilder<Input, Result>,
  sampleInput: Input,
): Statement<Input[], Result[]> {
  const fields = mapParameters(sampleInput, selectInputField) as Placeholders<Input>;
  const selectJsonRows = defineStatement((db, { inputs }: Placeholders<{ inputs: string }>) => {
    const { json, variables } = buildJsonQuery(db, fields, buildJson);
    return sql<{ json: Result }>`
      select ${json} as json
      from
        jsonb_array_elements(${hideFromPlanner(inputs, 'jsonb')}) with ordinality as batch (input, position),
        lateral ${variables}
      order by batch.position
    `;
  });
  return async (db, inputs) => {
    const rows = await selectJsonRows(db, { inputs: JSON.stringify(inputs) });
    return rows.map((row) => row.json);
  };
}

function selectInputField(path: string[], sampleValue: unknown): RawBuilder<unknown> {
  const pathLiteral = sql.lit(`{${path.join()}}`);
  return Array.isArray(sampleValue)
    ? sql`array(select jsonb_array_elements_text(batch.input #> ${pathLiteral}))`
    : sql`(batch.input #>> ${pathLiteral})`;
}

function batchCalls<Input, Result>(
  runBatch: Statement<Input[], Result[]>,
): Statement<Input, Result> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Input, Result>>();

  function createLoader(db: Database): DataLoader<Input, Result> {
    return new DataLoader(
      (inputs) => isolateFailures([...inputs], (batch) => runBatch(db, batch)),
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
      },
    );
  }

  return (db, input) => {
    const loader = loadersByDatabase.get(db) ?? createLoader(db);
    loadersByDatabase.set(db, loader);
    return loader.load(input);
  };
}
