import pg from 'pg';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** SQLSTATE class 22, data exceptions. Their messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';
const EMAIL_ADDRESS = /[^\s<>"'@]+@[^\s<>"'@]+/g;
const STACK_FRAME = /^\s+at /;

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Keeps only known-safe properties. pino's own serializer copies them all, and a database error's
 * `detail` holds the whole failing row, positions and password hashes included.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => STACK_FRAME.test(line))
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function getSafeMessage(error: Error): string {
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `Data exception in ${error.routine}`;
  }
  // An SMTP server's refusal names the recipient.
  return error.message.replaceAll(EMAIL_ADDRESS, '[address]');
}
