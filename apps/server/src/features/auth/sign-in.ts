import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import type { SignInInput } from '@turnout/domain/auth/credentials.ts';
import { SIGN_IN_FAILED_MESSAGE } from '@turnout/domain/auth/policy.ts';
import type { SystemContext, SystemWriteContext } from '../../core/context.ts';
import { toNetworkKey } from '../../core/rate-limit.ts';
import { AccountSuspendedError, startSession } from '../../core/sessions.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { parseAddress, type Address } from './address.ts';
import { redeemCode, redeemLinkToken } from './codes.ts';
import {
  FAILED_SIGN_INS_PER_NETWORK,
  limitFailures,
  WRONG_CODES_PER_ADDRESS,
  WRONG_PASSWORDS_PER_ADDRESS,
} from './limits.ts';
import {
  assertStrongPassword,
  hashPassword,
  replacePassword,
  verifyPassword,
} from './passwords.ts';
import { refuseSuspendedUser } from './suspension-notice.ts';

interface NewSession {
  userId: string;
  token: string;
}

export async function signIn(
  ctx: SystemContext,
  input: SignInInput,
  ipAddress: string,
): Promise<NewSession> {
  try {
    return await signInWithCredential(ctx, input, ipAddress);
  } catch (error) {
    if (!(error instanceof AccountSuspendedError)) throw error;
    return refuseSuspendedUser(ctx, error.userId, ipAddress);
  }
}

async function signInWithCredential(
  ctx: SystemContext,
  { linkToken, code, password, ...addressInput }: SignInInput,
  ipAddress: string,
): Promise<NewSession> {
  if (linkToken !== undefined) return signInWithLink(ctx, linkToken);

  const address = parseAddress(addressInput);
  return limitFailures(ctx, FAILED_SIGN_INS_PER_NETWORK, toNetworkKey(ipAddress), () => {
    if (code !== undefined) return signInWithCode(ctx, address, code, password);
    if (password !== undefined) return signInWithPassword(ctx, address, password);
    throw createFieldError('code', 'Enter your code or your password');
  });
}

async function signInWithLink(ctx: SystemContext, linkToken: string): Promise<NewSession> {
  const address = await redeemLinkToken(ctx, linkToken);
  if (!address) throw createSignInError();
  return runInTransaction(ctx, (writeCtx) => signInProvenAddress(writeCtx, address, null));
}

async function signInWithCode(
  ctx: SystemContext,
  address: Address,
  code: string,
  newPassword: string | undefined,
): Promise<NewSession> {
  // Checked first, so that a weak password leaves the code usable.
  if (newPassword !== undefined) assertStrongPassword(newPassword, 'password');
  await limitFailures(ctx, WRONG_CODES_PER_ADDRESS, address.value, async () => {
    if (!(await redeemCode(ctx, address, code))) throw createSignInError();
  });
  const passwordHash = newPassword === undefined ? null : await hashPassword(newPassword);
  return runInTransaction(ctx, (writeCtx) => signInProvenAddress(writeCtx, address, passwordHash));
}

/** Creates the account if there is none. A `newPasswordHash` ends the account's other sessions. */
async function signInProvenAddress(
  ctx: SystemWriteContext,
  address: Address,
  newPasswordHash: string | null,
): Promise<NewSession> {
  const addressColumn = { [address.kind]: address.value };
  const { id: userId } = await ctx.db
    .insertInto('users')
    .values({ ...addressColumn, createdAt: ctx.now })
    // `do nothing` would return no row for an existing account.
    .onConflict((conflict) => conflict.column(address.kind).doUpdateSet(addressColumn))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (newPasswordHash !== null) await replacePassword(ctx, userId, newPasswordHash);
  return { userId, token: await startSession(ctx, userId) };
}

function signInWithPassword(
  ctx: SystemContext,
  address: Address,
  password: string,
): Promise<NewSession> {
  return limitFailures(ctx, WRONG_PASSWORDS_PER_ADDRESS, address.value, async () => {
    const account = await ctx.db
      .selectFrom('users')
      .select('passwordHash')
      .where(address.kind, '=', address.value)
      .executeTakeFirst();
    const passwordHash = account?.passwordHash ?? null;
    if (!(await verifyPassword(passwordHash, password))) throw createSignInError();

    return runInTransaction(ctx, async (writeCtx) => {
      // Read again under a lock, so that no session outlives a reset made during verification.
      const user = await writeCtx.db
        .selectFrom('users')
        .select('id')
        .where(address.kind, '=', address.value)
        .where('passwordHash', '=', passwordHash)
        .forShare()
        .executeTakeFirst();
      if (!user) throw createSignInError();
      return { userId: user.id, token: await startSession(writeCtx, user.id) };
    });
  });
}

function createSignInError(): ApiError {
  return new ApiError('sign-in-failed', SIGN_IN_FAILED_MESSAGE);
}
