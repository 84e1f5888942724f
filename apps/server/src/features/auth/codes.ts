import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import { addMinutes } from 'date-fns/addMinutes';
import type { SystemContext } from '../../core/context.ts';
import { resetRateLimit } from '../../core/rate-limit.ts';
import { acquireAdvisoryLock, runInTransaction } from '../../core/transaction.ts';
import type { Address } from './address.ts';
import { CODES_PER_ADDRESS } from './limits.ts';

const MAX_GUESS_COUNT = 5;
const LINK_TOKEN_BYTES = 32;

/** The two secrets of one message. Either proves the address, once. */
export interface OneTimeSecrets {
  code: string;
  linkToken: string;
}

export function generateSecrets(): OneTimeSecrets {
  return {
    code: String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0'),
    linkToken: randomBytes(LINK_TOKEN_BYTES).toString('base64url'),
  };
}

/** Stores the hashes of `secrets` and returns the row's id. */
export async function insertCode(
  ctx: SystemContext,
  address: Address,
  secrets: OneTimeSecrets,
): Promise<number> {
  const { id } = await ctx.db
    .insertInto('signInCodes')
    .values({
      address: address.value,
      codeHash: hashCode(ctx, address, secrets.code),
      linkTokenHash: hashSecret(ctx, secrets.linkToken),
      expiresAt: addMinutes(ctx.now, CODE_LIFETIME_MINUTES),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns false if the row was already deleted. */
export async function deleteCode(ctx: SystemContext, codeId: number): Promise<boolean> {
  const result = await ctx.db.deleteFrom('signInCodes').where('id', '=', codeId).executeTakeFirst();
  return result.numDeletedRows > 0n;
}

/**
 * Counts a guess at the newest code of `address`, and returns whether `code` redeemed it.
 * `ctx` must not be in a transaction, whose rollback would undo the count.
 */
export async function redeemCode(
  ctx: SystemContext,
  address: Address,
  code: string,
): Promise<boolean> {
  const newestCodeId = ctx.db
    .selectFrom('signInCodes')
    .select((eb) => eb.fn.max('id').as('id'))
    .where('address', '=', address.value);
  const row = await ctx.db
    .updateTable('signInCodes')
    .set((eb) => ({ guessCount: eb('guessCount', '+', 1) }))
    .where('id', '=', newestCodeId)
    .where('guessCount', '<', MAX_GUESS_COUNT)
    .where('expiresAt', '>', ctx.now)
    .returning(['id', 'address', 'codeHash'])
    .executeTakeFirst();
  if (row?.codeHash !== hashCode(ctx, address, code)) return false;
  return claimCode(ctx, row);
}

/** Returns the address that `linkToken` proves, or null. Wrong guesses never block a link. */
export async function redeemLinkToken(
  ctx: SystemContext,
  linkToken: string,
): Promise<Address | null> {
  const row = await ctx.db
    .selectFrom('signInCodes')
    .select(['id', 'address'])
    .where('linkTokenHash', '=', hashSecret(ctx, linkToken))
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirst();
  if (!row || !(await claimCode(ctx, row))) return null;
  return { kind: row.address.includes('@') ? 'email' : 'phone', value: row.address };
}

export async function deleteExpiredCodes(ctx: SystemContext): Promise<void> {
  await ctx.db.deleteFrom('signInCodes').where('expiresAt', '<=', ctx.now).execute();
}

/** Invalidates every code and link of the address. Of concurrent callers, one receives true. */
function claimCode(ctx: SystemContext, row: { id: number; address: string }): Promise<boolean> {
  return runInTransaction(ctx, async (writeCtx) => {
    await acquireAdvisoryLock(writeCtx, `sign-in-codes:${row.address}`);
    if (!(await deleteCode(writeCtx, row.id))) return false;
    await writeCtx.db.deleteFrom('signInCodes').where('address', '=', row.address).execute();
    // No link is left, so the owner must be able to request another.
    await resetRateLimit(writeCtx, CODES_PER_ADDRESS, row.address);
    return true;
  });
}

function hashCode(ctx: SystemContext, address: Address, code: string): string {
  return hashSecret(ctx, `${address.value}:${code}`);
}

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
function hashSecret(ctx: SystemContext, secret: string): string {
  const hmac = createHmac('sha256', ctx.services.settings.jwtSecret);
  return hmac.update(`sign-in:${secret}`).digest('base64url');
}
