import type { RegistrationStatus } from './registration.ts';

export const ACTIVE_STATUSES = ['going', 'waitlist', 'entered'] as const;

export function isActiveStatus(status: RegistrationStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function countSpotsLeft(event: { capacity: number; goingCount: number }): number {
  return event.capacity - event.goingCount;
}

/** The capacity that the host chose, without the spots that were added for walk-ins. */
export function getPlannedCapacity(event: { capacity: number; extraSpotCount: number }): number {
  return event.capacity - event.extraSpotCount;
}
