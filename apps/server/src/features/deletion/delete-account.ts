import type { SystemContext, SystemWriteContext } from '../../core/context.ts';
import { endUserSessions } from '../../core/sessions.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { updateMessages } from '../chat/change.ts';
import { releaseOwnedCommunities } from '../communities/closure.ts';
import { deleteHostedDrafts } from '../events/drafts.ts';
import { deleteUnusedPhotos } from '../photos/sweep.ts';
import { releaseHostedEvents, releaseUpcomingSpots } from './events.ts';

/** The caller verifies that the request comes from the account's owner. */
export async function deleteAccount(ctx: SystemContext, userId: string): Promise<void> {
  await runInTransaction(ctx, (writeCtx) => deleteUserRows(writeCtx, userId));
  // A failing disk must not refuse a deletion. Nobody can read the photos, and due work retries.
  await deleteUnusedPhotos(ctx).catch((error: unknown) => {
    ctx.services.logger.error({ err: error }, "Deleting an account's photo files failed");
  });
}

/** Handles what affects other users. The foreign keys to `users` delete the rest. */
async function deleteUserRows(ctx: SystemWriteContext, userId: string): Promise<void> {
  // The lock makes the user's other devices wait, so that they add nothing behind these steps.
  const { email, phone } = await ctx.db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();

  await deleteHostedDrafts(ctx, userId);
  await releaseOwnedCommunities(ctx, userId);
  await releaseHostedEvents(ctx, userId);
  await releaseUpcomingSpots(ctx, userId);
  await updateMessages(ctx, 'senderId', userId, { senderId: null, photoUrl: null });
  await endUserSessions(ctx, userId);
  await ctx.db.deleteFrom('signInCodes').where('address', 'in', [email, phone]).execute();
  await ctx.db.deleteFrom('users').where('id', '=', userId).execute();
}
