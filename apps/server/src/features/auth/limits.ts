import { CODE_LIFETIME_MINUTES } from '@turnout/domain/auth/policy.ts';
import type { SystemContext } from '../../core/context.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../core/rate-limit.ts';

/**
 * The window equals a link's lifetime. So for as long as a stranger keeps this limit exhausted,
 * the owner's inbox holds a link that works.
 */
export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes-per-address',
  label: 'codes sent to this address',
  maxCount: 5,
  window: { minutes: CODE_LIFETIME_MINUTES },
  advice: 'Open the link in the latest message instead.',
};

/** Counted apart, because these messages hold no link. */
export const OWN_CODES_PER_ADDRESS: RateLimit = {
  ...CODES_PER_ADDRESS,
  name: 'own-codes-per-address',
  advice: undefined,
};

/** Allows a club of 300 on one Wi-Fi network three codes each. */
export const CODES_PER_NETWORK: RateLimit = {
  name: 'codes-per-network',
  label: 'codes requested from this network',
  maxCount: 1000,
  window: { hours: 1 },
};

export const WRONG_CODES_PER_ADDRESS: RateLimit = {
  name: 'wrong-codes-per-address',
  label: 'wrong codes',
  maxCount: 10,
  window: { hours: 1 },
  advice: 'Open the link in the message instead.',
};

export const WRONG_PASSWORDS_PER_ADDRESS: RateLimit = {
  name: 'wrong-passwords-per-address',
  label: 'wrong passwords',
  maxCount: 10,
  window: { hours: 1 },
  advice: 'Sign in with a code instead.',
};

export const FAILED_SIGN_INS_PER_NETWORK: RateLimit = {
  name: 'failed-sign-ins-per-network',
  label: 'failed sign-ins from this network',
  maxCount: 1000,
  window: { hours: 1 },
};

/** Only a signed-in request consumes this, so a stranger cannot exhaust it. */
export const FAILED_PROOFS_PER_USER: RateLimit = {
  name: 'failed-proofs-per-user',
  label: 'wrong codes or passwords',
  maxCount: 10,
  window: { hours: 1 },
};

/**
 * Runs `attempt`, which counts against `limit` only if it throws. It is counted first and refunded
 * on success, because counting afterwards would let concurrent guesses exceed the limit.
 */
export async function limitFailures<Result>(
  ctx: SystemContext,
  limit: RateLimit,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(ctx, limit, key);
  const result = await attempt();
  await refundRateLimit(ctx, limit, key);
  return result;
}
