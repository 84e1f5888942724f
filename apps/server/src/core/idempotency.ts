import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { SystemContext, SystemWriteContext } from './context.ts';

/** Longer than an unused session lasts, so a device that returns late is still recognised. */
const KEY_RETENTION_DAYS = 90;

export interface IdempotentRequest {
  userId: string;
  idempotencyKey: string | undefined;
}

/**
 * Records the requests' keys in the current transaction, and returns the requests that have not
 * been applied before, in their original order. A request with no key is always returned.
 * Superseded keys are recorded too, so a request that its successor overtook counts as a replay.
 */
export async function filterOutReplays<Request extends IdempotentRequest>(
  ctx: SystemWriteContext,
  requests: Request[],
): Promise<Request[]> {
  const keyRows = requests.flatMap(({ userId, idempotencyKey }) =>
    (idempotencyKey?.split(',') ?? []).map((key) => ({ userId, key })),
  );
  if (keyRows.length === 0) return requests;

  const { rows } = await sql<IdempotentRequest>`
    insert into idempotency_keys (user_id, key, created_at)
    select user_id, key, ${ctx.now}
    from unnest(
      ${keyRows.map((row) => row.userId)}::uuid[],
      ${keyRows.map((row) => row.key)}::text[]
    ) as request (user_id, key)
    on conflict do nothing
    returning user_id, key as idempotency_key
  `.execute(ctx.db);
  const newKeys = new Set(rows.map(toScopedKey));
  // Deleting a key on first use also drops a replay that arrives in the same batch.
  return requests.filter(
    (request) => request.idempotencyKey === undefined || newKeys.delete(toScopedKey(request)),
  );
}

function toScopedKey({ userId, idempotencyKey }: IdempotentRequest): string {
  return `${userId}:${idempotencyKey?.split(',')[0]}`;
}

export async function deleteExpiredIdempotencyKeys(ctx: SystemContext): Promise<void> {
  await ctx.db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', subDays(ctx.now, KEY_RETENTION_DAYS))
    .execute();
}
