import { ApiError } from '@turnout/domain/api/errors.ts';
import { SIGN_IN_FAILED_MESSAGE } from '@turnout/domain/auth/policy.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { chooseOrigin } from '@turnout/domain/users/origin.ts';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { SignJWT, type CryptoKey } from 'jose';
import { signalUserAccessChanged } from '../realtime/signals.ts';
import type { SystemContext, SystemWriteContext, Viewer } from './context.ts';
import { TOKEN_ALGORITHM } from './session-finder.ts';

const MAX_IDLE_DAYS = 60;
/** Limits `last_used_at` to one write an hour instead of one a request. */
const LAST_USE_PRECISION_HOURS = 1;

export class AccountSuspendedError extends Error {
  override readonly name = 'AccountSuspendedError';
  readonly userId: string;

  constructor(userId: string) {
    super(`Cannot start a session: user ${userId} is suspended`);
    this.userId = userId;
  }
}

export function importTokenKey(jwtSecret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return crypto.subtle.importKey('raw', Buffer.from(jwtSecret), algorithm, false, [
    'sign',
    'verify',
  ]);
}

/** Stores a session and returns its JWT. The token has no expiry of its own: the row decides. */
export async function startSession(ctx: SystemContext, userId: string): Promise<string> {
  await assertNotSuspended(ctx, userId);
  const session = await ctx.db
    .insertInto('sessions')
    .values({ userId, createdAt: ctx.now, lastUsedAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signSessionToken(ctx.services.tokenKey, { userId, sessionId: session.id });
}

/** The lock keeps a suspension from committing between this check and the new session. */
async function assertNotSuspended(ctx: SystemContext, userId: string): Promise<void> {
  const { suspendedAt } = await ctx.db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (suspendedAt !== null) throw new AccountSuspendedError(userId);
}

export function signSessionToken(
  tokenKey: CryptoKey,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setSubject(userId)
    .sign(tokenKey);
}

/** Throws `unauthenticated` unless `token` is ours and names a live session. */
export async function authenticateToken(
  ctx: SystemContext,
  token: string,
  position: Coordinates | null = null,
): Promise<Viewer> {
  const session = await ctx.services.findSession(token);
  if (!session || session.lastUsedAt < getIdleCutoff(ctx)) throw createUnauthenticatedError();

  if (session.lastUsedAt < subHours(ctx.now, LAST_USE_PRECISION_HOURS)) {
    await ctx.db
      .updateTable('sessions')
      .set({ lastUsedAt: ctx.now })
      .where('id', '=', session.id)
      .execute();
  }
  return { userId: session.userId, sessionId: session.id, origin: chooseOrigin(session, position) };
}

export async function endSession(ctx: SystemWriteContext, sessionId: string): Promise<void> {
  const session = await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (session) signalUserAccessChanged(ctx, [session.userId]);
}

export async function endUserSessions(
  ctx: SystemWriteContext,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  signalUserAccessChanged(ctx, [userId]);
}

export async function deleteIdleSessions(ctx: SystemContext): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('lastUsedAt', '<', getIdleCutoff(ctx)).execute();
}

function getIdleCutoff(ctx: SystemContext): Date {
  return subDays(ctx.now, MAX_IDLE_DAYS);
}

function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', SIGN_IN_FAILED_MESSAGE);
}
