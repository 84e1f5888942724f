import { NetworkError } from '@turnout/domain/api/errors.ts';

/**
 * Awaits a request that the outbox cannot queue, and rewords a network failure for users.
 * `purpose` completes "You need a connection to …".
 */
export async function requireConnection<Result>(
  purpose: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (cause) {
    if (!(cause instanceof NetworkError)) throw cause;
    throw new Error(`You need a connection to ${purpose}. Check it and try again.`, { cause });
  }
}
