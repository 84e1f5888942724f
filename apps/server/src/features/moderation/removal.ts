import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import type { SubjectKind } from '@turnout/domain/safety/report.ts';
import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { deleteMessage } from '../chat/change.ts';
import { closeCommunity, lockCommunities } from '../communities/closure.ts';
import { cancelDates } from '../events/lifecycle.ts';
import { lockEvent, type LockedEvent } from '../events/locks.ts';
import { refreshMatchProfiles } from '../users/match-profile.ts';

interface Removal {
  table: 'posts' | 'comments' | 'messages' | 'events' | 'communities' | 'users';
  remove: (ctx: SystemWriteContext, id: string) => Promise<void>;
}

const REMOVALS_BY_KIND: Record<SubjectKind, Removal> = {
  post: { table: 'posts', remove: removePost },
  comment: { table: 'comments', remove: removeComment },
  message: { table: 'messages', remove: deleteMessage },
  event: { table: 'events', remove: removeEvent },
  community: { table: 'communities', remove: removeCommunity },
  person: { table: 'users', remove: clearProfile },
};

const REDACTED_EVENT = {
  photoUrl: null,
  title: 'Removed event',
  description: '',
  placeLabel: 'Removed',
};

export async function removeContent(
  ctx: SystemWriteContext,
  kind: SubjectKind,
  id: string,
): Promise<void> {
  const { table, remove } = REMOVALS_BY_KIND[kind];
  await ctx.db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Error(`No ${kind} has the id ${id}`));
  await remove(ctx, id);
}

async function removePost(ctx: SystemWriteContext, postId: string): Promise<void> {
  await ctx.db.deleteFrom('posts').where('id', '=', postId).execute();
}

async function removeComment(ctx: SystemWriteContext, commentId: string): Promise<void> {
  await ctx.db.deleteFrom('comments').where('id', '=', commentId).execute();
}

/** Covers every date of the series. The rows stay, so that attendees keep their attendance. */
async function removeEvent(ctx: SystemWriteContext, eventId: string): Promise<void> {
  const { seriesId } = await lockEvent(ctx, eventId);
  const dates = await ctx.db
    .updateTable('events')
    .set(REDACTED_EVENT)
    .where((eb) => eb('id', '=', eventId).or('seriesId', '=', seriesId))
    .returning('id')
    .execute();
  const openDates: LockedEvent[] = [];
  for (const { id } of dates) {
    const date = await lockEvent(ctx, id);
    if (!getClosedReason(date, ctx.now)) openDates.push(date);
  }
  await cancelDates(ctx, openDates);
}

async function removeCommunity(ctx: SystemWriteContext, communityId: string): Promise<void> {
  const [community] = await lockCommunities(ctx, 'id', communityId);
  if (community) await closeCommunity(ctx, community);
}

async function clearProfile(ctx: SystemWriteContext, userId: string): Promise<void> {
  await ctx.db
    .updateTable('users')
    .set({ displayName: sql`default`, photoUrl: null, goals: [] })
    .where('id', '=', userId)
    .execute();
  await refreshMatchProfiles(ctx, [userId]);
}
