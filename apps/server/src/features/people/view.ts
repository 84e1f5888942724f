import type { ConnectionStatus, Person, PersonProfile } from '@turnout/domain/people/person.ts';
import { formatMatchReason } from '@turnout/domain/people/reason.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { intersection, uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { createPersonNotFoundError, selectVisibleUsers } from '../../access/people.ts';
import { areConnected } from '../../access/threads.ts';
import type { QueryContext, UserIdOperand } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import type { DB } from '../../db/tables.ts';
import { normalizeGoal } from '../users/match-profile.ts';
import { loadMe, selectInterests, USER_SUMMARY_COLUMNS } from '../users/view.ts';
import { countSharedCommunities, countSharedEvents } from './shared-counts.ts';

interface OpenRequest {
  userId: string;
  status: 'requested' | 'received';
  createdAt: Date;
}

/** A subquery of the requests that `userId` sees as open. A sender is not shown a decline. */
export function selectOpenRequests(userId: UserIdOperand): RawBuilder<OpenRequest> {
  return sql`(
    select to_id as user_id, 'requested' as status, created_at from connections
    where from_id = ${userId} and status <> 'accepted' and not is_withdrawn
    union all
    select from_id, 'received', created_at from connections
    where to_id = ${userId} and status = 'pending'
  )`;
}

/** Builds every `Person`. Callers add their own conditions and order. */
export function selectPeople(ctx: QueryContext): SelectQueryBuilder<DB, 'users', Person> {
  const isConnected = areConnected(ctx.userId, sql.ref('users.id'));
  const connectionStatus = sql<ConnectionStatus>`
    case when ${isConnected} then 'connected' else coalesce(
      (select status from ${selectOpenRequests(ctx.userId)} as request where request.user_id = users.id),
      'none'
    ) end
  `;
  const areaName = sql<string | null>`(
    select area_name from match_profiles
    where user_id = users.id and (match_profiles.is_discoverable or ${isConnected})
  )`;
  return selectVisibleUsers(ctx)
    .select(USER_SUMMARY_COLUMNS)
    .select([connectionStatus.as('connectionStatus'), areaName.as('areaName')]);
}

export function findPerson(ctx: ReadContext, userId: string): Promise<Person | undefined> {
  return selectPeople(ctx).where('users.id', '=', userId).executeTakeFirst();
}

export async function loadPerson(ctx: ReadContext, userId: string): Promise<Person> {
  const person = await findPerson(ctx, userId);
  if (!person) throw createPersonNotFoundError();
  return person;
}

const selectProfiles = defineStatement(
  (db, input: Placeholders<{ readerId: string; userIds: string[] }>) => {
    const readerId = hideFromPlanner(input.readerId, 'uuid');
    return selectPeople({ db, userId: readerId })
      .select((eb) => ['goals', selectInterests(eb).as('interests')])
      .select(countSharedCommunities(readerId, 'users.id').as('sharedCommunityCount'))
      .select(countSharedEvents(readerId, 'users.id').as('sharedEventCount'))
      .where(isAnyOf('users.id', hideFromPlanner(input.userIds, 'uuid[]')));
  },
);

/** Keeps the order of `userIds`, and omits the users whom the reader may not see. */
export async function loadProfiles(
  ctx: ReadContext,
  me: Me,
  userIds: string[],
): Promise<PersonProfile[]> {
  if (userIds.length === 0) return [];
  const rows = await selectProfiles(ctx.db, { readerId: me.id, userIds });

  const ownActivities = me.interests.map((interest) => interest.activity);
  const ownGoals = uniq(me.goals.map(normalizeGoal));
  const profiles = rows.map(({ sharedCommunityCount, sharedEventCount, ...person }) => {
    const activities = person.interests.map((interest) => interest.activity);
    const reason = formatMatchReason({
      activities,
      sharedActivities: intersection(ownActivities, activities),
      sharedCommunityCount,
      sharedEventCount,
      sharedGoalCount: intersection(ownGoals, person.goals.map(normalizeGoal)).length,
    });
    return { ...person, reason };
  });
  return profiles.toSorted((a, b) => userIds.indexOf(a.id) - userIds.indexOf(b.id));
}

export async function loadProfile(ctx: ReadContext, userId: string): Promise<PersonProfile> {
  const [profile] = await loadProfiles(ctx, await loadMe(ctx, ctx.userId), [userId]);
  if (!profile) throw createPersonNotFoundError();
  return profile;
}
