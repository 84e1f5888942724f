import type { OwnershipProof } from '@turnout/domain/auth/credentials.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { endUserSessions } from '../../core/sessions.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { verifyOwnership } from '../auth/ownership.ts';
import { updateMessages } from '../chat/change.ts';
import { releaseOwnedCommunities } from '../communities/closure.ts';
import { deleteUnusedPhotos } from '../photos/sweep.ts';
import { deleteDrafts, releaseHostedEvents, releaseUpcomingSpots } from './events.ts';

export async function deleteAccount(ctx: ReadContext, proof: OwnershipProof): Promise<void> {
  await verifyOwnership(ctx, proof);
  await runInTransaction(ctx, deleteUserRows);
  // A failing disk must not refuse a deletion. Nobody can read the photos, and due work retries.
  await deleteUnusedPhotos(ctx).catch((error: unknown) => {
    ctx.services.logger.error({ err: error }, "Deleting an account's photo files failed");
  });
}

/** Handles what affects other users. The foreign keys to `users` delete the rest. */
async function deleteUserRows(ctx: WriteContext): Promise<void> {
  // The lock makes the user's other devices wait, so that they add nothing behind these steps.
  const { email, phone } = await ctx.db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', ctx.userId)
    .forUpdate()
    .executeTakeFirstOrThrow();

  await deleteDrafts(ctx);
  await releaseOwnedCommunities(ctx, ctx.userId);
  await releaseHostedEvents(ctx);
  await releaseUpcomingSpots(ctx);
  await updateMessages(ctx, 'senderId', ctx.userId, { senderId: null, photoUrl: null });
  await endUserSessions(ctx, ctx.userId);
  await ctx.db.deleteFrom('signInCodes').where('address', 'in', [email, phone]).execute();
  await ctx.db.deleteFrom('users').where('id', '=', ctx.userId).execute();
}
