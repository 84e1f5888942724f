import type { SystemWriteContext } from '../../core/context.ts';
import { endUserSessions } from '../../core/sessions.ts';
import { refreshMatchProfiles } from '../users/match-profile.ts';

/** Ends the user's sessions, refuses new ones and takes them out of People. It deletes nothing. */
export async function suspendAccount(ctx: SystemWriteContext, userId: string): Promise<void> {
  await setSuspendedAt(ctx, userId, ctx.now);
  await endUserSessions(ctx, userId);
}

export function restoreAccount(ctx: SystemWriteContext, userId: string): Promise<void> {
  return setSuspendedAt(ctx, userId, null);
}

async function setSuspendedAt(
  ctx: SystemWriteContext,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  await ctx.db.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
  await refreshMatchProfiles(ctx, [userId]);
}
