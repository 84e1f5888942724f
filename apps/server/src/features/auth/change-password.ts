import type { OwnershipProof } from '@turnout/domain/auth/credentials.ts';
import type { ReadContext } from '../../core/context.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { verifyOwnership } from './ownership.ts';
import { assertStrongPassword, hashPassword, replacePassword } from './passwords.ts';

/** A first password needs proof too: otherwise a stolen session could create its own proof. */
export async function changePassword(
  ctx: ReadContext,
  newPassword: string,
  proof: OwnershipProof,
): Promise<void> {
  assertStrongPassword(newPassword, 'newPassword');
  await verifyOwnership(ctx, proof);
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(ctx, (writeCtx) =>
    replacePassword(writeCtx, ctx.userId, passwordHash, ctx.sessionId),
  );
}
