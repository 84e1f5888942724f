import { addMinutes } from 'date-fns/addMinutes';
import type { Selectable } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import type { DB } from '../../db/tables.ts';

/** Longer than the parser's timeout for one item. */
const LEASE_MINUTES = 2;

export type ImportRow = Selectable<DB['activityImports']>;

export function getLeaseEnd(ctx: SystemContext): Date {
  return addMinutes(ctx.now, LEASE_MINUTES);
}

/** Takes the oldest import that no process holds. Each user's imports run one after another. */
export function leaseNextImport(ctx: SystemContext): Promise<ImportRow | undefined> {
  const nextImport = ctx.db
    .selectFrom('activityImports as candidate')
    .select('id')
    .where('status', '=', 'running')
    .where((eb) => eb('leaseEndsAt', 'is', null).or('leaseEndsAt', '<=', ctx.now))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('activityImports as earlier')
            .whereRef('earlier.userId', '=', 'candidate.userId')
            .whereRef('earlier.createdAt', '<', 'candidate.createdAt')
            .where('earlier.status', '=', 'running'),
        ),
      ),
    )
    .orderBy('createdAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return ctx.db
    .updateTable('activityImports')
    .set((eb) => ({ leaseEndsAt: getLeaseEnd(ctx), attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', nextImport)
    .returningAll()
    .executeTakeFirst();
}

/** Lets another process continue at once. */
export async function releaseLease(ctx: SystemContext, importId: string): Promise<void> {
  await ctx.db
    .updateTable('activityImports')
    .set({ leaseEndsAt: null })
    .where('id', '=', importId)
    .execute();
  ctx.services.bus.publish('import-queued', [importId]);
}
