import type { RegistrationStatus } from './registration.ts';

export const ACTIVE_STATUSES = ['going', 'waitlist', 'entered'] as const;

export function isActiveStatus(status: RegistrationStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function countSpotsLeft(event: { capacity: number; goingCount: number }): number {
  return event.capacity - event.goingCount;
}
