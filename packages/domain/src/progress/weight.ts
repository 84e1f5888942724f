import { z } from 'zod';
import { supportedYearCheck } from '../time/instant.ts';
import { toKilograms, toWeightAmount, WEIGHT_UNITS } from '../units/weight.ts';
import type { Units } from '../users/user.ts';

const MIN_KG = 20;
const MAX_KG = 400;

/** A `yyyy-MM-dd` date in the calendar of the user's device. */
export const weightDateSchema = z.iso.date('Choose a date').check(supportedYearCheck);

/** Converts an amount in `units` to unrounded kilograms, and then checks the range. */
export function createWeightSchema(units: Units): z.ZodType<number, number> {
  const [min, max] = [MIN_KG, MAX_KG].map((kg) => toWeightAmount(kg, units));
  const rangeMessage = `Weight must be between ${min} and ${max} ${WEIGHT_UNITS[units].symbol}`;
  return z
    .number('Enter your weight as a number')
    .transform((amount) => toKilograms(amount, units))
    .refine((kg) => kg >= MIN_KG && kg <= MAX_KG, rangeMessage);
}

export const weightEntrySchema = z.object({
  date: z.string(),
  kg: z.number(),
  /** When it was typed. Of two changes to one date, the one typed later wins. */
  loggedAt: z.string(),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** The state of one date. `kg` is null once its entry is deleted. */
export const weightChangeSchema = weightEntrySchema.extend({ kg: z.number().nullable() });
export type WeightChange = z.infer<typeof weightChangeSchema>;
