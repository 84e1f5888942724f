import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql } from 'kysely';
import type { DB } from '../db/tables.ts';
import type { WriteContext } from './context.ts';
import { acquireAdvisoryLock } from './transaction.ts';

/**
 * Claims a client-generated `id` for a new row. Returns false when the user has already created
 * that row, which makes a repeated `PUT` a no-op. Throws when the id belongs to another user.
 */
export async function claimClientId<Table extends keyof DB>(
  ctx: WriteContext,
  { table, ownerColumn, id }: { table: Table; ownerColumn: keyof DB[Table] & string; id: string },
): Promise<boolean> {
  await acquireAdvisoryLock(ctx, `${table}:${id}`);
  const { rows } = await sql<{ ownerId: string | null }>`
    select ${sql.ref(ownerColumn)} as owner_id from ${sql.table(table)} where id = ${id}
  `.execute(ctx.db);
  const [existingRow] = rows;
  if (existingRow && existingRow.ownerId !== ctx.userId) throw createIdTakenError(id);
  return !existingRow;
}

export function createIdTakenError(id: string): ApiError {
  return new ApiError('id-taken', `The id ${id} is already in use`);
}
