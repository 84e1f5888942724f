import { ApiError, createInternalError } from '@turnout/domain/api/errors.ts';
import type { Logger } from 'pino';
import { DatabaseOutageError } from '../db/outages.ts';

/** Logs an error that is not a refusal, and returns what the client is told instead. */
export function reportFailure(error: unknown, logger: Pick<Logger, 'warn' | 'error'>): ApiError {
  if (error instanceof DatabaseOutageError) {
    logger.warn({ reason: error.message }, 'Database unavailable');
    return new ApiError('unavailable', "Turnout isn't available right now. Try again in a moment.");
  }
  logger.error({ err: error }, 'Request failed');
  return createInternalError();
}
