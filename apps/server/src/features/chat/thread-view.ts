import {
  DELETED_USER_NAME,
  MAX_UNREAD_COUNT,
  type ThreadView,
} from '@turnout/domain/chat/thread.ts';
import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { sql } from 'kysely';
import {
  canModerateThread,
  canReadThread,
  createThreadNotFoundError,
  isThreadReadOnly,
} from '../../access/threads.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { hideFromPlanner, isAnyOf } from '../../db/expressions.ts';
import { selectJsonObject } from '../../db/json.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';
import { selectMessages } from './message-view.ts';
import { isThreadMuted } from './mutes.ts';
import { countUnreadMessages } from './unread.ts';

interface ViewInput {
  userId: string;
  now: Date;
  threadIds: string[];
}

const selectThreadViews = defineStatement((db, input: Placeholders<ViewInput>) => {
  const userId = hideFromPlanner(input.userId, 'uuid');
  const now = hideFromPlanner(input.now, 'timestamptz');
  const threadId = sql.ref<string>('threads.id');
  return db
    .selectFrom('threads')
    .where(isAnyOf('threads.id', hideFromPlanner(input.threadIds, 'uuid[]')))
    .where(canReadThread(userId, threadId))
    .select(['threads.id', 'threads.kind', 'threads.lastSeq'])
    .select((eb) => [
      eb.not(isThreadReadOnly(userId, threadId, now)).as('canWrite'),
      canModerateThread(userId, threadId).as('canModerate'),
      isThreadMuted(userId).as('isMuted'),
      countUnreadMessages(userId, MAX_UNREAD_COUNT).as('unreadCount'),
      selectJsonObject(
        eb
          .selectFrom('events')
          .select(['events.id', 'title', 'activity', 'startAt', 'timeZone'])
          .where('events.threadId', '=', threadId),
      ).as('event'),
      selectJsonObject(
        eb
          .selectFrom('communities')
          .select(['communities.id', 'name'])
          .where('communities.threadId', '=', threadId),
      ).as('community'),
      selectJsonObject(
        eb
          .selectFrom('directParticipants')
          .innerJoin('users', 'users.id', 'directParticipants.peerId')
          .select(USER_SUMMARY_COLUMNS)
          .where('directParticipants.threadId', '=', threadId)
          .where('directParticipants.userId', '=', userId),
      ).as('peer'),
      selectJsonObject(
        selectMessages({ db })
          .where('messages.threadId', '=', threadId)
          .where(isNotBlocked(userId, 'messages.senderId'))
          .orderBy('seq', 'desc')
          .limit(eb.lit(1)),
      ).as('lastMessage'),
    ]);
});

/** Builds every thread response, in one query. Keeps the order of `threadIds` and omits hidden threads. */
export async function loadThreadViews(
  { db, userId, now }: ReadContext,
  threadIds: string[],
): Promise<ThreadView[]> {
  if (threadIds.length === 0) return [];
  const rows = await selectThreadViews(db, { userId, now, threadIds });
  const views = rows.map(({ event, community, ...row }) => ({
    ...row,
    refId: event?.id ?? community?.id ?? null,
    title: event?.title ?? community?.name ?? row.peer?.displayName ?? DELETED_USER_NAME,
    event: event && {
      activity: event.activity,
      startAt: new Date(event.startAt).toISOString(),
      startOffsetMinutes: getOffsetMinutes(new Date(event.startAt), event.timeZone),
    },
  }));
  const viewsById = new Map(views.map((view) => [view.id, view]));
  return threadIds.flatMap((id) => viewsById.get(id) ?? []);
}

export async function loadThreadView(ctx: ReadContext, threadId: string): Promise<ThreadView> {
  const [thread] = await loadThreadViews(ctx, [threadId]);
  if (!thread) throw createThreadNotFoundError();
  return thread;
}
