import { createFieldError, type ApiError } from '@turnout/domain/api/errors.ts';
import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import { instantSchema } from '@turnout/domain/time/instant.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql } from 'kysely';
import { z } from 'zod';

/** The `limit` for `toPage`. It is a literal so that PostgreSQL can reuse the statement's plan. */
export const PAGE_QUERY_LIMIT = sql.lit(PAGE_SIZE + 1);

/** The cursor of a list that is ordered by a timestamp and then an id. */
export const timeAndIdCursorSchema = z.tuple([instantSchema, idSchema]);

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInvalidCursorError();
  }
}

export function createInvalidCursorError(): ApiError {
  return createFieldError('cursor', 'cursor must be a nextCursor value from this list');
}

/** Builds a page from a query limited to `pageSize + 1` rows: the extra row proves a next page. */
export function toPage<Row>(
  rows: Row[],
  getPosition: (row: Row) => unknown,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastItem)) : null };
}

/** The response for a list that is returned whole. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
