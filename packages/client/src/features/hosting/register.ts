import {
  REGISTER_STATUSES,
  type RegisterStatus,
  type Registrant,
} from '@turnout/domain/hosting/register.ts';
import { deburr } from 'es-toolkit/string';
import type { StoredEntry } from '../../core/outbox/entry.ts';

export const REGISTER_STATUS_LABELS: Record<RegisterStatus, string> = {
  going: 'Going',
  waitlist: 'Waitlist',
  invited: 'Invited',
  removed: 'Removed',
};

/** By status, and then by name. The waitlist stays in its own order. */
export function sortRegistrants(registrants: Registrant[]): Registrant[] {
  const collator = new Intl.Collator();
  return [...registrants].sort(
    (a, b) =>
      REGISTER_STATUSES.indexOf(a.status) - REGISTER_STATUSES.indexOf(b.status) ||
      (a.waitlistPosition ?? 0) - (b.waitlistPosition ?? 0) ||
      collator.compare(a.displayName, b.displayName),
  );
}

export function applyPendingCheckIns(
  registrants: Registrant[],
  entries: StoredEntry<{ userId: string; checkedIn: boolean }>[],
): Registrant[] {
  const waitingEntries = entries.filter((entry) => entry.refusal === null);
  const valuesByUserId = new Map(
    waitingEntries.map(({ payload }) => [payload.userId, payload.checkedIn]),
  );
  return registrants.map((registrant) => {
    const checkedIn = valuesByUserId.get(registrant.id);
    return checkedIn === undefined
      ? registrant
      : { ...registrant, checkedIn, isCheckInProposed: false };
  });
}

/** Matches each word of `searchText` anywhere in the name, ignoring case and accents. */
export function searchRegistrants(registrants: Registrant[], searchText: string): Registrant[] {
  const words = normalizeName(searchText).split(/\s+/);
  return registrants.filter((registrant) => {
    const name = normalizeName(registrant.displayName);
    return words.every((word) => name.includes(word));
  });
}

/** Phone keyboards differ in the apostrophe that they type. */
function normalizeName(name: string): string {
  return deburr(name).toLowerCase().replace(/['’]/g, '');
}
