import { camelCase } from 'es-toolkit';
import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  sql,
  type Expression,
  type OperationNode,
  type RawBuilder,
  type SelectQueryNode,
  type ShallowDehydrateObject,
} from 'kysely';

// These replace Kysely's JSON helpers, whose keys would be in snake_case.

/** A query builder for any tables. Unlike raw SQL, it knows the names of its columns. */
export interface SelectQuery<Row> extends Expression<Row> {
  toOperationNode(): SelectQueryNode;
}

export function selectJsonArray<Row>(
  query: SelectQuery<Row>,
): RawBuilder<ShallowDehydrateObject<Row>[]> {
  return sql`(select coalesce(json_agg(item), '[]') from ${query} as item (${listKeys(query)}))`;
}

/** Null when `query` yields no row. */
export function selectJsonObject<Row>(
  query: SelectQuery<Row>,
): RawBuilder<ShallowDehydrateObject<Row> | null> {
  return sql`(select row_to_json(item) from ${query} as item (${listKeys(query)}))`;
}

/** A `timestamptz` column in the format of `Date.prototype.toISOString`. */
export function selectIsoString(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The names of `query`'s columns in camelCase. `ColumnCasePlugin` leaves raw SQL as it is. */
function listKeys(query: SelectQuery<unknown>): RawBuilder<unknown> {
  const { selections = [] } = query.toOperationNode();
  const keys = selections.map(({ selection }) => `"${camelCase(getColumnName(selection))}"`);
  return sql.raw(keys.join(', '));
}

function getColumnName(node: OperationNode): string {
  if (IdentifierNode.is(node)) return node.name;
  if (AliasNode.is(node)) return getColumnName(node.alias);
  if (ReferenceNode.is(node) || ColumnNode.is(node)) return getColumnName(node.column);
  throw new Error(`A JSON query must name each column, but it selects a ${node.kind}`);
}
