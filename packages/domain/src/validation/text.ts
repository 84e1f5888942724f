import { z } from 'zod';

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

interface TextRules {
  /** The field's name as users see it, such as "Title". */
  label: string;
  minLength?: number;
  maxLength: number;
}

/** The schema of any text that a user types. It trims outer whitespace. */
export function createTextSchema({ label, minLength = 0, maxLength }: TextRules): z.ZodString {
  const requiredMessage = `${label} is required`;
  const tooShortMessage = `${label} needs at least ${minLength} characters`;
  return z
    .string({
      error: ({ input }) => (input === undefined ? requiredMessage : `${label} must be text`),
    })
    .trim()
    .min(minLength, minLength > 1 ? tooShortMessage : requiredMessage)
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      `${label} has a character that can't be saved`,
    );
}
