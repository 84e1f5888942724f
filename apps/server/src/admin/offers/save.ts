import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { getOfferStatus, type OfferStatus } from '../../features/card/offer-status.ts';
import type { DatabaseContext } from '../context.ts';
import { matchStoredOffers, type OfferRow } from './matching.ts';

const OFFER_FIELDS = [
  'partnerName',
  'title',
  'terms',
  'validFrom',
  'validTo',
  'timeZone',
  'code',
] as const;

export interface OfferChange extends OfferRow {
  action: 'added' | 'updated' | 'unchanged';
  /** Undefined for a new offer. */
  offerId: string | undefined;
  changedFields: string[];
  status: OfferStatus;
}

/** Compares `rows` with the stored offers. Other imports wait until the transaction ends. */
export async function planOfferChanges(
  { db, now }: DatabaseContext,
  rows: OfferRow[],
): Promise<OfferChange[]> {
  await sql`lock table offers in share row exclusive mode`.execute(db);
  const storedOffers = await db.selectFrom('offers').selectAll().orderBy('validTo').execute();

  return matchStoredOffers(rows, storedOffers).map(({ stored, ...row }) => {
    const status = getOfferStatus({ ...row.offer, withdrawnAt: stored?.withdrawnAt ?? null }, now);
    if (!stored) return { ...row, action: 'added', offerId: undefined, changedFields: [], status };
    const changedFields = OFFER_FIELDS.filter(
      (field) => !isDeepStrictEqual(stored[field], row.offer[field]),
    );
    const action = changedFields.length > 0 ? 'updated' : 'unchanged';
    return { ...row, action, offerId: stored.id, changedFields, status };
  });
}

export async function applyOfferChanges(
  { db }: DatabaseContext,
  changes: OfferChange[],
): Promise<void> {
  const newOffers = changes.filter(({ action }) => action === 'added').map(({ offer }) => offer);
  if (newOffers.length > 0) await db.insertInto('offers').values(newOffers).execute();
  for (const { action, offerId, offer } of changes) {
    if (action !== 'updated' || !offerId) continue;
    await db.updateTable('offers').set(offer).where('id', '=', offerId).execute();
  }
}
