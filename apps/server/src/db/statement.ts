import { PostgresQueryCompiler, sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';
import { describeShape, mapParameters, type ShapeValue } from './input-shape.ts';

/** `Input` with a bound parameter in place of each string, number, bigint, date and array. */
export type Placeholders<Input> = { [Key in keyof Input]: ToPlaceholder<Input[Key]> };

type ToPlaceholder<Value> = Value extends ShapeValue
  ? Value
  : Value extends string | number | bigint | Date | readonly unknown[]
    ? RawBuilder<Value>
    : Placeholders<Value>;

type StatementBuilder<Input, Row> = (
  db: Database,
  input: Placeholders<Input>,
) => { compile: (db: Database) => CompiledQuery<Row> };

/** Stands in a compiled query's parameters for the input value at `path`. */
class Placeholder {
  readonly #path: string[];

  constructor(path: string[]) {
    this.#path = path;
  }

  readValue(input: unknown): unknown {
    return this.#path.reduce((parent, key) => (parent as Record<string, unknown>)[key], input);
  }
}

/**
 * Binds a placeholder once, however often the query uses it, so its first use determines its type.
 * An instance compiles one query.
 */
class PlaceholderCompiler extends PostgresQueryCompiler {
  readonly #references = new Map<unknown, string>();

  protected override appendValue(value: unknown): void {
    const reference = this.#references.get(value);
    if (reference) return this.append(reference);
    super.appendValue(value);
    if (value instanceof Placeholder) {
      this.#references.set(value, this.getCurrentParameterPlaceholder());
    }
  }
}

/**
 * Defines a statement that is built and compiled once, for a hot path where Kysely would take longer
 * than PostgreSQL. `buildQuery` runs again only for a new shape of input: other booleans or nulls.
 */
export function defineStatement<Input, Row>(
  buildQuery: StatementBuilder<Input, Row>,
): (db: Database, input: Input) => Promise<Row[]> {
  const queriesByShape = new Map<string, CompiledQuery<Row>>();

  function compileQuery(db: Database, input: Input): CompiledQuery<Row> {
    const placeholders = mapParameters(input, (path) => sql.val(new Placeholder(path)));
    const { query, queryId } = buildQuery(db, placeholders as Placeholders<Input>).compile(db);
    return new PlaceholderCompiler().compileQuery(query, queryId);
  }

  return async (db, input) => {
    const shape = describeShape(input);
    const query = queriesByShape.get(shape) ?? compileQuery(db, input);
    queriesByShape.set(shape, query);

    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? parameter.readValue(input) : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
