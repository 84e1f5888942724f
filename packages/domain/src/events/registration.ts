import { z } from 'zod';
import { drawPrioritySchema } from './draw.ts';

/**
 * `none`: never registered or invited. `entered`: waiting for the draw. `removed`: excluded by the
 * host until readmitted.
 */
export const registrationStatusSchema = z.enum([
  'none',
  'invited',
  'entered',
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
  isNoShow: z.boolean(),
  /** Null unless a draw gave this registration its turn. */
  drawPriority: drawPrioritySchema.nullable(),
});
export type Registration = z.infer<typeof registrationSchema>;

/** A registration with the event's counts at the same moment, so a client can update both. */
export const registrationStateSchema = registrationSchema.extend({
  goingCount: z.number(),
  waitlistCount: z.number(),
});
export type RegistrationState = z.infer<typeof registrationStateSchema>;
