import { ApiError } from '@turnout/domain/api/errors.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../db/tables.ts';
import { isNotBlocked, type QueryContext } from './users.ts';

/** The start of every read of people. */
export function selectVisibleUsers({
  db,
  userId,
}: QueryContext): SelectQueryBuilder<DB, 'users', object> {
  return db.selectFrom('users').where(isNotBlocked(userId, 'users.id'));
}

/** The one response for a user who is missing and for one behind a block. */
export function createPersonNotFoundError(): ApiError {
  return new ApiError('not-found', "This profile isn't available");
}
