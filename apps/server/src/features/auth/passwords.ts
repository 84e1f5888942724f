import { hash, verify } from '@node-rs/argon2';
import { createFieldError } from '@turnout/domain/api/errors.ts';
import { newPasswordSchema } from '@turnout/domain/auth/credentials.ts';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { SystemWriteContext } from '../../core/context.ts';
import { endUserSessions } from '../../core/sessions.ts';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

/** Throws an error on the request field `fieldName` if `password` is too short or too common. */
export function assertStrongPassword(password: string, fieldName: string): void {
  const issue = newPasswordSchema.safeParse(password).error?.issues[0];
  if (issue) throw createFieldError(fieldName, issue.message);
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || new Set(password).size === 1) {
    throw createFieldError(fieldName, 'That password is too common. Choose another.');
  }
}

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  // Hashing takes as long as verifying, so the duration does not reveal a missing account.
  await hashPassword(password);
  return false;
}

/** Stores `passwordHash`, and ends every session of the user except `keptSessionId`. */
export async function replacePassword(
  ctx: SystemWriteContext,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await ctx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endUserSessions(ctx, userId, keptSessionId);
}
