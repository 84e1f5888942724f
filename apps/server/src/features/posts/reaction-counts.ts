import { sql, type RawBuilder } from 'kysely';
import { canSeeComment } from '../../access/comments.ts';
import { isNotBlocked, type UserIdOperand } from '../../access/users.ts';

// Each expression here reads the row named `posts` in the enclosing query.

const STANDING_CHEERS = sql`cheers where cheers.post_id = posts.id and not cheers.is_withdrawn`;

export function countCheers(userId: UserIdOperand): RawBuilder<number> {
  return sql`(select count(*) from ${STANDING_CHEERS} and ${isNotBlocked(userId, 'cheers.userId')})`;
}

export function hasCheered(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`exists (select from ${STANDING_CHEERS} and cheers.user_id = ${userId})`;
}

export function countComments(userId: UserIdOperand): RawBuilder<number> {
  return sql`(
    select count(*) from comments
    where comments.post_id = posts.id and ${canSeeComment(userId)}
  )`;
}
