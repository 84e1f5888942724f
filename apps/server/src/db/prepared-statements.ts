/** Bounds the memory that each PostgreSQL connection spends on cached plans. */
export const MAX_STATEMENT_COUNT = 500;

const READ_STATEMENT = /^\s*(select|with)\b/i;
/** A prepared `select *` fails once another process's migration adds a column. */
const WILDCARD_COLUMN = /(select |returning |\.)\*/i;

/**
 * The read statements of one connection, which parses and plans a named statement once. For our
 * reads, planning costs about as much as execution.
 */
export class PreparedStatements {
  readonly #namesBySql = new Map<string, string>();

  /** Undefined for a statement that must not be prepared. */
  getName(text: string): string | undefined {
    if (!this.#namesBySql.has(text) && canPrepare(text)) {
      this.#namesBySql.set(text, `statement_${this.#namesBySql.size}`);
    }
    return this.#namesBySql.get(text);
  }

  isFull(): boolean {
    return this.#namesBySql.size >= MAX_STATEMENT_COUNT;
  }
}

function canPrepare(text: string): boolean {
  return READ_STATEMENT.test(text) && !WILDCARD_COLUMN.test(text);
}
