import { z } from 'zod';
import type { Me } from '../users/user.ts';
import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from './policy.ts';

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com';
export const INVALID_PHONE_MESSAGE = 'Enter a phone number with its country code, such as +44';
const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits of your code`;
const LONG_PASSWORD_MESSAGE = `A password can have at most ${MAX_PASSWORD_LENGTH} characters`;

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(/@.+\./, INVALID_EMAIL_MESSAGE);

/** A number as typed. The server converts it to E.164, so the app needs no numbering plans. */
export const phoneSchema = z
  .string(INVALID_PHONE_MESSAGE)
  .trim()
  .min(1, INVALID_PHONE_MESSAGE)
  .max(MAX_PHONE_LENGTH, INVALID_PHONE_MESSAGE);

export const codeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

/** Normalised, because keyboards encode the same accented letter in different ways. */
export const passwordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE)
  .normalize();

export const newPasswordSchema = z
  .string('Enter a new password')
  .min(MIN_PASSWORD_LENGTH, `A password needs at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE)
  .normalize();

/** Exactly one of `email` and `phone` is required. */
export const addressInputSchema = z.object({
  email: emailSchema.optional(),
  phone: phoneSchema.optional(),
  region: z
    .string()
    .max(3)
    .toUpperCase()
    .optional()
    .describe('The ISO 3166-1 country of a `phone` that has no country calling code'),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

/** The address to which the codes of an existing account are sent. */
export function getOwnAddress({ email, phone }: Pick<Me, 'email' | 'phone'>): AddressInput {
  return email === null ? { phone: phone ?? undefined } : { email };
}

export const signInInputSchema = addressInputSchema.extend({
  code: codeSchema.optional(),
  password: passwordSchema.optional().describe('With `code`, this becomes the new password'),
  linkToken: z.string().max(200).optional().describe('From the one-time link; needs no address'),
});
export type SignInInput = z.infer<typeof signInInputSchema>;

export const codePurposeSchema = z.enum(['set-password', 'delete-account']);
export type CodePurpose = z.infer<typeof codePurposeSchema>;

/** Proof that a signed-in user owns the account: a fresh code, or the current password. */
export const ownershipProofSchema = z.object({
  code: codeSchema.optional(),
  password: passwordSchema.optional(),
});
export type OwnershipProof = z.infer<typeof ownershipProofSchema>;
