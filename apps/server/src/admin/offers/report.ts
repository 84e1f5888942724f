import { toLocalDateTime } from '@turnout/domain/time/local-time.ts';
import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { formatTable } from '../output.ts';
import type { OfferFields } from './matching.ts';
import type { OfferChange } from './save.ts';

/** The columns that `offers import` and `offers list` share. */
export function toOfferColumns(offer: OfferFields): Record<string, string> {
  return {
    Partner: offer.partnerName,
    Title: offer.title,
    Code: offer.code,
    From: formatInZone(offer.validFrom, offer.timeZone),
    To: formatInZone(offer.validTo, offer.timeZone),
    Zone: offer.timeZone,
  };
}

export function formatChanges(changes: OfferChange[]): string {
  const rows = changes.map(({ rowNumber, offer, status, action, changedFields }) => ({
    Row: rowNumber,
    ...toOfferColumns(offer),
    Status: status,
    Result: action === 'updated' ? `updated ${changedFields.join(', ')}` : action,
  }));
  return formatTable(rows, 'No offers.');
}

/** "2 added, 1 updated, 0 unchanged". */
export function summarizeChanges(changes: OfferChange[]): string {
  return ['added', 'updated', 'unchanged']
    .map((action) => `${changes.filter((change) => change.action === action).length} ${action}`)
    .join(', ');
}

function formatInZone(instant: Date, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  return toLocalDateTime({ instant, offsetMinutes }).replace('T', ' ');
}
