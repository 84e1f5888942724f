import pg from 'pg';

/** SQLSTATEs: a lost connection, a read-only standby, exhausted resources, a shutdown. */
const OUTAGE_CODE = /^(080|25006|53|57)/;

/** The database failed for a reason that the request did not cause, so a retry can succeed. */
export class DatabaseOutageError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A connection that failed on several addresses has a code and an empty message.
    super(cause.message || cause.code, { cause });
  }
}

/** `pg` reports a broken socket as a plain `Error`, and an unserialisable value as a `TypeError`. */
export function isOutage(queryError: Error): boolean {
  if (queryError instanceof pg.DatabaseError) return OUTAGE_CODE.test(queryError.code ?? '');
  return !(queryError instanceof TypeError);
}
