import { MAX_CAPACITY } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { canTakeAttendance, hasStarted } from '@turnout/domain/events/lifecycle.ts';
import {
  REGISTER_STATUS_LABELS,
  REGISTER_STATUSES,
  type Guest,
  type Registrant,
} from '@turnout/domain/hosting/register.ts';
import { deburr } from 'es-toolkit/string/deburr';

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

export function applyUnsentCheckIns(
  registrants: Registrant[],
  checkIns: { userId: string; checkedIn: boolean }[],
): Registrant[] {
  const valuesByUserId = new Map(checkIns.map(({ userId, checkedIn }) => [userId, checkedIn]));
  return registrants.map((registrant) => {
    const checkedIn = valuesByUserId.get(registrant.id);
    return checkedIn === undefined
      ? registrant
      : { ...registrant, checkedIn, isCheckInProposed: false };
  });
}

export function applyUnsentGuests(
  guests: Guest[],
  changes: { guest: Guest; isPresent: boolean }[],
): Guest[] {
  const guestsById = new Map(guests.map((guest) => [guest.id, guest]));
  for (const { guest, isPresent } of changes) {
    if (isPresent) guestsById.set(guest.id, guest);
    else guestsById.delete(guest.id);
  }
  return [...guestsById.values()];
}

export function formatRegisterStatus({ status, waitlistPosition }: Registrant): string {
  const label = REGISTER_STATUS_LABELS[status];
  return waitlistPosition ? `${label} #${waitlistPosition}` : label;
}

/** A walk-in adds a spot to a full event, unless that would exceed `MAX_CAPACITY`. */
export function hasRoomForWalkIn({ goingCount }: EventView): boolean {
  return goingCount < MAX_CAPACITY;
}

export function canMarkNoShows(event: EventView, now: Date): boolean {
  return canTakeAttendance(event) && hasStarted(event, now);
}

/** Whether the person signed up for a spot, and is neither checked in nor marked as a no-show. */
export function isUnaccountedFor({ status, checkedIn, isWalkIn, isNoShow }: Registrant): boolean {
  return status === 'going' && !checkedIn && !isWalkIn && !isNoShow;
}

/** Matches each word of `searchText` anywhere in the name, ignoring case and accents. */
export function isNameMatch(name: string, searchText: string): boolean {
  const normalizedName = normalizeName(name);
  return normalizeName(searchText)
    .split(/\s+/)
    .every((word) => normalizedName.includes(word));
}

/** Phone keyboards differ in the apostrophe that they type. */
function normalizeName(name: string): string {
  return deburr(name).toLowerCase().replace(/['’]/g, '');
}
