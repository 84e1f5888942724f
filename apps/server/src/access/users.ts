import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../db/database.ts';

/** A user id, or a column of ids when one query checks many users. */
export type UserIdOperand = string | Expression<string>;

/** Whom a query is for. A `ReadContext` is one, and so are a statement's `db` and placeholder. */
export interface QueryContext {
  db: Database;
  userId: UserIdOperand;
}

/** Equals no user's id, so a rule grants it only what it grants to a user with no relationships. */
export const ANONYMOUS_USER_ID: UserIdOperand = sql<string>`null::uuid`;

/** A subquery of the users whom `userId` has blocked or is blocked by: a block works both ways. */
export function selectBlockedIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}
  )`;
}

/** True unless a block stands between `userId` and the user in `column`. True for a null column. */
export function isNotBlocked(userId: UserIdOperand, column: string): RawBuilder<SqlBool> {
  return sql`((${sql.ref(column)} in ${selectBlockedIds(userId)}) is not true)`;
}

/**
 * `isNotBlocked` for content by the user in `column`. Where `isModerator` holds, only the blocks that
 * `userId` made apply, so that blocking a host is no protection from moderation.
 */
export function canSeeAuthor(
  userId: UserIdOperand,
  column: string,
  isModerator: Expression<SqlBool>,
): RawBuilder<SqlBool> {
  return sql`(
    ${isNotBlocked(userId, column)}
    or ${isModerator} and not exists (
      select from blocks where blocker_id = ${userId} and blocked_id = ${sql.ref(column)}
    )
  )`;
}

/** A subquery of the users who have an accepted connection with `userId`. */
export function selectConnectedIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(
    select to_id from connections where from_id = ${userId} and status = 'accepted'
    union all
    select from_id from connections where to_id = ${userId} and status = 'accepted'
  )`;
}
