import { ApiError } from '@turnout/domain/api/errors.ts';
import type { Page } from '@turnout/domain/api/page.ts';
import type { Offer, Redemption } from '@turnout/domain/card/card.ts';
import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, timeAndIdCursorSchema, toPage } from '../../core/paging.ts';
import { compareRow, isAnyOf } from '../../db/expressions.ts';

export const REDEMPTION_PAGE_PATH = '/redemptions';

/** Larger than other lists' pages, because a device stores only the first page for offline use. */
const OFFER_PAGE_SIZE = 100;

export async function listOffers(ctx: ReadContext, cursor?: string): Promise<Page<Offer>> {
  let query = ctx.db
    .selectFrom('offers')
    .select(['id', 'partnerName', 'title', 'terms', 'validFrom', 'validTo', 'timeZone'])
    .where('validFrom', '<=', ctx.now)
    .where('validTo', '>=', ctx.now)
    .where('withdrawnAt', 'is', null)
    .orderBy('validTo')
    .orderBy('id')
    .limit(OFFER_PAGE_SIZE + 1);
  if (cursor) {
    const position = decodeCursor(cursor, timeAndIdCursorSchema);
    query = query.where(compareRow(['validTo', 'id'], '>', position));
  }
  const page = toPage(await query.execute(), (row) => [row.validTo, row.id], OFFER_PAGE_SIZE);
  const offerIds = page.items.map(({ id }) => id);
  const redemptions = await listRedemptions(ctx, offerIds);

  const items = page.items.map(({ validFrom, validTo, timeZone, ...offer }) => ({
    ...offer,
    validFrom: validFrom.toISOString(),
    validTo: validTo.toISOString(),
    validToOffsetMinutes: getOffsetMinutes(validTo, timeZone),
    redemption: redemptions.find(({ offerId }) => offerId === offer.id) ?? null,
  }));
  return { ...page, items };
}

export async function loadRedemption(ctx: ReadContext, offerId: string): Promise<Redemption> {
  const [redemption] = await listRedemptions(ctx, [offerId]);
  if (!redemption) throw new ApiError('not-found', "You haven't redeemed this offer");
  return redemption;
}

async function listRedemptions(ctx: ReadContext, offerIds: string[]): Promise<Redemption[]> {
  const rows = await ctx.db
    .selectFrom('redemptions')
    .innerJoin('offers', 'offers.id', 'redemptions.offerId')
    .select(['offerId', 'redemptions.code', 'offers.code as offerCode', 'redeemedAt', 'usedAt'])
    .where('userId', '=', ctx.userId)
    .where(isAnyOf('offerId', offerIds))
    .execute();
  return rows.map((row) => ({
    ...row,
    url: `${ctx.services.settings.publicUrl}${REDEMPTION_PAGE_PATH}/${row.code}`,
    redeemedAt: row.redeemedAt.toISOString(),
    usedAt: row.usedAt?.toISOString() ?? null,
  }));
}
