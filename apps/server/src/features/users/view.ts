import type { Interest } from '@turnout/domain/interests/interest.ts';
import type { Me, UserSummary } from '@turnout/domain/users/user.ts';
import {
  expressionBuilder,
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
} from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { selectJsonArray, selectJsonObject } from '../../db/json.ts';
import type { DB } from '../../db/tables.ts';

/** The columns of a `UserSummary`. */
export const USER_SUMMARY_COLUMNS = ['users.id', 'users.displayName', 'users.photoUrl'] as const;

/** Null when `userId` is null, as it is after an account's deletion. */
export function selectUserSummary(
  userId: Expression<string | null>,
): RawBuilder<UserSummary | null> {
  return selectJsonObject(
    expressionBuilder<DB>()
      .selectFrom('users')
      .select(USER_SUMMARY_COLUMNS)
      .where('users.id', '=', userId),
  );
}

export function selectInterests(eb: ExpressionBuilder<DB, 'users'>): RawBuilder<Interest[]> {
  return selectJsonArray(
    eb
      .selectFrom('interests')
      .select(['activity', 'skill'])
      .whereRef('interests.userId', '=', 'users.id')
      .orderBy('activity'),
  );
}

export async function loadMe(ctx: SystemContext, userId: string): Promise<Me> {
  const row = await ctx.db
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .select(['email', 'phone', 'homeLat', 'homeLon', 'homeLabel', 'goals', 'createdAt'])
    .select(['units', 'sharesLocation', 'isDiscoverable', 'receivesEmail'])
    .select((eb) => [
      eb('passwordHash', 'is not', null).$castTo<boolean>().as('hasPassword'),
      selectInterests(eb).as('interests'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...row, createdAt: row.createdAt.toISOString() };
}
