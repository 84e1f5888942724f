import { z } from 'zod';

/** `none`: never registered or invited. `removed`: excluded by the host until readmitted. */
export const registrationStatusSchema = z.enum([
  'none',
  'invited',
  'going',
  'waitlist',
  'left',
  'removed',
]);
export type RegistrationStatus = z.infer<typeof registrationStatusSchema>;

export const registrationSchema = z.object({
  status: registrationStatusSchema,
  /** 1 for the first in line. Null unless `status` is `waitlist`. */
  waitlistPosition: z.number().nullable(),
  checkedIn: z.boolean(),
});
export type Registration = z.infer<typeof registrationSchema>;

/** A registration with the event's counts at the same moment, so a client can update both. */
export const registrationStateSchema = registrationSchema.extend({
  goingCount: z.number(),
  waitlistCount: z.number(),
});
export type RegistrationState = z.infer<typeof registrationStateSchema>;

export const ACTIVE_STATUSES = ['going', 'waitlist'] as const;

export function isActiveStatus(status: RegistrationStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function countSpotsLeft(event: { capacity: number; goingCount: number }): number {
  return event.capacity - event.goingCount;
}
