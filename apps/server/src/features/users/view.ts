import type { Me } from '@turnout/domain/users/user.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SystemContext } from '../../core/context.ts';

/** The columns of a `UserSummary`. */
export const USER_SUMMARY_COLUMNS = ['users.id', 'users.displayName', 'users.photoUrl'] as const;

export async function loadMe(ctx: SystemContext, userId: string): Promise<Me> {
  const row = await ctx.db
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .select(['email', 'phone', 'homeLat', 'homeLon', 'homeLabel', 'goals', 'createdAt'])
    .select(['units', 'sharesLocation', 'isDiscoverable', 'receivesEmail'])
    .select((eb) => [
      eb('passwordHash', 'is not', null).$castTo<boolean>().as('hasPassword'),
      jsonArrayFrom(
        eb
          .selectFrom('interests')
          .select(['activity', 'skill'])
          .whereRef('interests.userId', '=', 'users.id')
          .orderBy('activity'),
      ).as('interests'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...row, createdAt: row.createdAt.toISOString() };
}
