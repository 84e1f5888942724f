import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Operand } from '../db/expressions.ts';
import type { ThreadKind } from '../db/tables.ts';
import { selectHostedCommunityIds } from './communities.ts';
import { canManageEvent, canSeeEvent } from './events.ts';
import { canSeeAuthor, isNotBlocked, selectBlockedIds, type UserIdOperand } from './users.ts';

type ThreadIdOperand = string | Expression<string>;

interface ThreadMember {
  threadId: string;
  userId: string;
  joinedAt: Date;
}

type MemberFilter = { kind?: ThreadKind } & (
  | { threadId: ThreadIdOperand; userId?: UserIdOperand }
  | { threadId?: ThreadIdOperand; userId: UserIdOperand }
);

/**
 * A subquery of who may read which thread: an event's hosts and those going, a community's members,
 * and the two users of a direct thread. Membership is derived, so it cannot disagree with them.
 */
export function selectThreadMembers(filter: MemberFilter): RawBuilder<ThreadMember> {
  const queriesByKind: Record<ThreadKind, RawBuilder<ThreadMember>> = {
    event: selectEventThreadMembers(filter),
    community: selectCommunityThreadMembers(filter),
    direct: selectDirectThreadMembers(filter),
  };
  const queries = filter.kind ? [queriesByKind[filter.kind]] : Object.values(queriesByKind);
  return sql`(${sql.join(queries, sql` union all `)})`;
}

function selectEventThreadMembers(filter: MemberFilter): RawBuilder<ThreadMember> {
  return sql`
    select hosted.thread_id, hosted.host_id as user_id, hosted.created_at as joined_at
    from events as hosted
    where hosted.status <> 'draft' and ${matchesFilter(filter, 'hosted.threadId', 'hosted.hostId')}
    union all
    select cohosted.thread_id, cohost.user_id, cohosted.created_at
    from memberships as cohost join events as cohosted on cohosted.community_id = cohost.community_id
    where cohost.role = 'host'
      and cohosted.status <> 'draft'
      and cohost.user_id is distinct from cohosted.host_id
      and ${matchesFilter(filter, 'cohosted.threadId', 'cohost.userId')}
    union all
    select attended.thread_id, attendee.user_id, attendee.created_at
    from registrations as attendee join events as attended on attended.id = attendee.event_id
    where attendee.status = 'going'
      and attendee.user_id is distinct from attended.host_id
      and not exists (
        select from memberships as cohost
        where cohost.community_id = attended.community_id
          and cohost.user_id = attendee.user_id
          and cohost.role = 'host'
      )
      and ${matchesFilter(filter, 'attended.threadId', 'attendee.userId')}
  `;
}

function selectCommunityThreadMembers(filter: MemberFilter): RawBuilder<ThreadMember> {
  return sql`
    select club.thread_id, club_member.user_id, club_member.joined_at
    from memberships as club_member join communities as club on club.id = club_member.community_id
    where ${matchesFilter(filter, 'club.threadId', 'clubMember.userId')}
  `;
}

function selectDirectThreadMembers(filter: MemberFilter): RawBuilder<ThreadMember> {
  // For one user, the blocks are then read once and not for each thread.
  const userId = filter.userId ?? sql.ref<string>('direct.userId');
  return sql`
    select direct.thread_id, direct.user_id, direct.created_at as joined_at
    from direct_participants as direct
    where ${matchesFilter(filter, 'direct.threadId', 'direct.userId')}
      and ${isNotBlocked(userId, 'direct.peerId')}
      and (
        direct.is_host_inquiry
        or direct.peer_id is null
        or ${areConnected(sql.ref('direct.userId'), sql.ref('direct.peerId'))}
      )
  `;
}

/** PostgreSQL does not push a join condition into a union's branch that has joins, so each has this. */
function matchesFilter(
  { threadId, userId }: MemberFilter,
  threadColumn: string,
  userColumn: string,
): RawBuilder<SqlBool> {
  return sql`
    ${threadId ? sql`${sql.ref(threadColumn)} = ${threadId}` : sql`true`}
    and ${sql.ref(userColumn)} ${userId ? sql`= ${userId}` : sql`is not null`}
  `;
}

/** Pass the thread's `kind` where it is known, for a smaller plan. */
export function canReadThread(
  userId: UserIdOperand,
  threadId: ThreadIdOperand,
  kind?: ThreadKind,
): RawBuilder<boolean> {
  return sql`exists ${selectThreadMembers({ threadId, userId, kind })}`;
}

/** True for the hosts of the thread's event or community. */
export function canModerateThread(
  userId: UserIdOperand,
  threadId: ThreadIdOperand,
): RawBuilder<boolean> {
  return sql`exists (
    select from events where events.thread_id = ${threadId} and ${canManageEvent(userId)}
    union all
    select from communities
    where communities.thread_id = ${threadId} and communities.id in ${selectHostedCommunityIds(userId)}
  )`;
}

/** Reads the row named `messages`. The caller checks that the user may read `threadId`. */
export function canSeeMessage(userId: string, threadId: ThreadIdOperand): RawBuilder<SqlBool> {
  return canSeeAuthor(userId, 'messages.senderId', canModerateThread(userId, threadId));
}

/** A sorted array of the users whose messages in the thread are hidden from `userId`. */
export function selectHiddenSenderIds(
  userId: UserIdOperand,
  threadId: string,
): RawBuilder<string[]> {
  return sql`array(
    select sender.id from ${selectBlockedIds(userId)} as sender (id)
    where not ${canSeeAuthor(userId, 'sender.id', canModerateThread(userId, threadId))}
    order by sender.id
  )`;
}

/** Every reader may write, except in a direct thread that neither of its users could start now. */
export function isThreadReadOnly(
  userId: UserIdOperand,
  threadId: ThreadIdOperand,
  now: Operand<Date>,
): RawBuilder<boolean> {
  const writerId = sql.ref<string>('writer.userId');
  const peerId = sql.ref<string>('writer.peerId');
  const canEitherStart = sql`(
    ${areConnected(writerId, peerId)}
    or ${canAskHost(writerId, peerId, now)}
    or ${canAskHost(peerId, writerId, now)}
  )`;
  return sql`exists (
    select from direct_participants as writer
    where writer.thread_id = ${threadId}
      and writer.user_id = ${userId}
      and (writer.peer_id is null or not ${canEitherStart})
  )`;
}

export function areConnected(firstId: UserIdOperand, secondId: UserIdOperand): RawBuilder<boolean> {
  return sql`exists (
    select from connections as link
    where link.status = 'accepted'
      and (link.from_id, link.to_id) in ((${firstId}, ${secondId}), (${secondId}, ${firstId}))
  )`;
}

/** Whether `userId` can see an upcoming event that `hostId` hosts. */
export function canAskHost(
  userId: UserIdOperand,
  hostId: UserIdOperand,
  now: Operand<Date>,
): RawBuilder<boolean> {
  return sql`exists (
    select from events
    where events.host_id = ${hostId}
      and events.end_at > ${now}
      and events.status = 'published'
      and ${canSeeEvent(userId)}
  )`;
}

/** The one response for a thread that is missing and for one that the user may not read. */
export function createThreadNotFoundError(): ApiError {
  return new ApiError('not-found', "This chat isn't available");
}
