import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { ReadContext } from '../core/context.ts';
import type { DB, MembershipRole } from '../db/tables.ts';
import {
  ANONYMOUS_USER_ID,
  isNotBlocked,
  selectBlockedIds,
  selectConnectedIds,
  type QueryContext,
  type UserIdOperand,
} from './users.ts';

/** A subquery of the communities of which `userId` is a member or a host. */
export function selectOwnCommunityIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(select own.community_id from memberships as own where own.user_id = ${userId})`;
}

/** A subquery of the communities of which `userId` is the owner or a co-host. */
export function selectHostedCommunityIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(
    select own.community_id from memberships as own where own.user_id = ${userId} and own.role = 'host'
  )`;
}

/** Reads the row named `communities`. A block with its owner hides it from everyone but members. */
export function canSeeCommunity(userId: UserIdOperand): RawBuilder<SqlBool> {
  return sql`(
    ${isNotBlocked(userId, 'communities.ownerId')} or communities.id in ${selectOwnCommunityIds(userId)}
  )`;
}

/** True where `canSeeCommunity` differs between `userId` and an anonymous user. It selects rows by index. */
export function hasPersonalCommunityVisibility(userId: UserIdOperand): RawBuilder<SqlBool> {
  return sql`(
    communities.owner_id = any(array${selectBlockedIds(userId)})
    and ${canSeeCommunity(userId)} <> ${canSeeCommunity(ANONYMOUS_USER_ID)}
  )`;
}

/**
 * Whether `userId` may see the row named `users` as the holder of the row named `memberships`. Hosts
 * see every member, so that blocking them is no protection from a ban.
 */
export function canSeeMember(userId: UserIdOperand): RawBuilder<SqlBool> {
  return sql`(
    memberships.community_id in ${selectHostedCommunityIds(userId)}
    or ${isNotBlocked(userId, 'users.id')} and (
      users.is_discoverable
      or memberships.role = 'host'
      or memberships.community_id in ${selectOwnCommunityIds(userId)}
      or users.id in ${selectConnectedIds(userId)}
    )
  )`;
}

/** Whether `userId` is banned from the community of the row named `events`. */
export function isBannedFromEvent(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`exists (
    select from non_members as ban
    where ban.user_id = ${userId} and ban.community_id = events.community_id and ban.standing = 'banned'
  )`;
}

/** The start of every read of communities. */
export function selectVisibleCommunities({
  db,
  userId,
}: QueryContext): SelectQueryBuilder<DB, 'communities', object> {
  return db.selectFrom('communities').where(canSeeCommunity(userId));
}

/** The one response for a community that is missing and for one that the user may not see. */
export function createCommunityNotFoundError(): ApiError {
  return new ApiError('not-found', "This community isn't available");
}

export async function assertCommunityVisible(ctx: ReadContext, communityId: string): Promise<void> {
  await selectVisibleCommunities(ctx)
    .select('id')
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow(createCommunityNotFoundError);
}

/** Null when the user is not a member. */
export async function findCommunityRole(
  ctx: ReadContext,
  communityId: string,
): Promise<MembershipRole | null> {
  const membership = await ctx.db
    .selectFrom('memberships')
    .select('role')
    .where('communityId', '=', communityId)
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  return membership?.role ?? null;
}

/** Only a community's hosts may act in its name. */
export async function assertCommunityHost(ctx: ReadContext, communityId: string): Promise<void> {
  if ((await findCommunityRole(ctx, communityId)) !== 'host') {
    throw createFieldError('communityId', "Only this community's hosts can do that", 'forbidden');
  }
}
