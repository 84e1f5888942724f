import { randomInt } from 'node:crypto';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { getOfferStatus } from './offer-status.ts';

/** Crockford's Base32, which omits the letters that look like digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 random bits. The code is the only credential of the page for venue staff. */
const CODE_TEMPLATE = '####-####-####';

export async function redeemOffer(ctx: WriteContext, offerId: string): Promise<void> {
  const offer = await ctx.db
    .selectFrom('offers')
    .select(['validFrom', 'validTo', 'withdrawnAt'])
    .where('id', '=', offerId)
    .executeTakeFirst();
  if (!offer || getOfferStatus(offer, ctx.now) !== 'active') {
    throw new ApiError('not-found', 'This offer is no longer available');
  }

  const redemption = await ctx.db
    .insertInto('redemptions')
    .values({ offerId, userId: ctx.userId, code: generateCode(), redeemedAt: ctx.now })
    .onConflict((conflict) => conflict.columns(['offerId', 'userId']).doNothing())
    .returning('code')
    .executeTakeFirst();
  if (!redemption) throw new ApiError('already-redeemed', 'Already redeemed');
}

/** Returns false when the code was already used. Of concurrent calls, only one returns true. */
export async function markRedemptionUsed(ctx: SystemWriteContext, code: string): Promise<boolean> {
  const redemption = await ctx.db
    .updateTable('redemptions')
    .set({ usedAt: ctx.now })
    .where('code', '=', code)
    .where('usedAt', 'is', null)
    .returning('userId')
    .executeTakeFirst();
  if (redemption) signalUsers(ctx, 'card', [redemption.userId]);
  return redemption !== undefined;
}

/** Reads a code in any case and grouping, with O for 0 and I or L for 1. Null if it cannot be one. */
export function parseRedemptionCode(text: string): string | null {
  const symbols = text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return /^(\w{4})(\w{4})(\w{4})$/.exec(symbols)?.slice(1).join('-') ?? null;
}

function generateCode(): string {
  return CODE_TEMPLATE.replaceAll('#', () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)));
}
