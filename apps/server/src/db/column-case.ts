import { zipObject } from 'es-toolkit';
import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/**
 * A `CamelCasePlugin` that renames only a result's columns. The original also copies every object inside
 * a JSON value to rename its keys, and converts each column's name again for each row.
 */
export class ColumnCasePlugin extends CamelCasePlugin {
  override transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const keys = Object.keys(result.rows[0] ?? {}).map((column) => this.camelCase(column));
    const rows = result.rows.map((row) => zipObject(keys, Object.values(row)));
    return Promise.resolve({ ...result, rows });
  }
}
