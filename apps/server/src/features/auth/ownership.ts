import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { OwnershipProof } from '@turnout/domain/auth/credentials.ts';
import type { ReadContext } from '../../core/context.ts';
import { loadUserAddress } from './address.ts';
import { redeemCode } from './codes.ts';
import { FAILED_PROOFS_PER_USER, limitFailures } from './limits.ts';
import { verifyPassword } from './passwords.ts';

/**
 * Throws `forbidden` unless the proof is a fresh code or the password of the signed-in user.
 * Call it before opening a transaction, whose rollback would undo the count of failures.
 */
export async function verifyOwnership(
  ctx: ReadContext,
  { code, password }: OwnershipProof,
): Promise<void> {
  await limitFailures(ctx, FAILED_PROOFS_PER_USER, ctx.userId, () => {
    if (code !== undefined) return verifyOwnCode(ctx, code);
    if (password !== undefined) return verifyOwnPassword(ctx, password);
    throw createFieldError('code', 'Enter a new code or your password');
  });
}

async function verifyOwnCode(ctx: ReadContext, code: string): Promise<void> {
  const address = await loadUserAddress(ctx, ctx.userId);
  if (!(await redeemCode(ctx, address, code))) {
    throw createFieldError('code', 'That code is wrong or has expired', 'forbidden');
  }
}

async function verifyOwnPassword(ctx: ReadContext, password: string): Promise<void> {
  const { passwordHash } = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', ctx.userId)
    .executeTakeFirstOrThrow();
  if (!(await verifyPassword(passwordHash, password))) {
    throw createFieldError('password', "That isn't your current password", 'forbidden');
  }
}
