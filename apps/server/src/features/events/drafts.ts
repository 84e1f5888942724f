import { randomUUID } from 'node:crypto';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { EventFields, Recurrence } from '@turnout/domain/events/event-input.ts';
import { listRepeats } from '@turnout/domain/events/schedule.ts';
import { assertCommunityHost } from '../../access/communities.ts';
import { claimClientId } from '../../core/client-id.ts';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { createThread, deleteThreads } from '../chat/threads.ts';
import type { EventDetails } from './columns.ts';
import { assertEndAfterStart, assertOptionsCompatible, resolveDetails } from './details.ts';
import { lockHostedSeries, type LockedEvent, type LockedSeries } from './locks.ts';
import { applyToDates } from './series.ts';

export async function createDraft(
  ctx: WriteContext,
  eventId: string,
  { recurrence, ...fields }: EventFields,
): Promise<void> {
  const isNew = await claimClientId(ctx, { table: 'events', ownerColumn: 'hostId', id: eventId });
  if (!isNew) return;
  const details = resolveDetails(fields);
  if (details.communityId) await assertCommunityHost(ctx, details.communityId);
  await insertDraft(ctx, { ...details, id: eventId, seriesId: null });
  if (recurrence) await createSeries(ctx, eventId, details, recurrence);
}

export async function deleteDraft(ctx: WriteContext, eventId: string): Promise<void> {
  const { event, dates } = await lockHostedSeries(ctx, eventId);
  if (event.status !== 'draft') {
    throw new ApiError('conflict', 'Only a draft can be deleted. Cancel this event instead.');
  }
  await deleteSeriesDates(ctx, event.seriesId, dates);
}

export async function deleteHostedDrafts(ctx: SystemWriteContext, hostId: string): Promise<void> {
  const drafts = await ctx.db
    .selectFrom('events')
    .select(['id', 'threadId', 'seriesId'])
    .where('hostId', '=', hostId)
    .where('status', '=', 'draft')
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const [seriesId, dates] of Map.groupBy(drafts, (draft) => draft.seriesId)) {
    await deleteSeriesDates(ctx, seriesId, dates);
  }
}

/** Makes `event`, with these `details`, the first date of a new series, or a single event. */
export async function replaceRecurrence(
  ctx: WriteContext,
  { event, dates }: LockedSeries,
  details: EventDetails,
  recurrence: Recurrence | null,
): Promise<void> {
  if (event.status !== 'draft') {
    throw new ApiError('conflict', "How an event repeats can't be changed after publishing");
  }
  const otherDates = dates.filter((date) => date.id !== event.id);
  await deleteSeriesDates(ctx, event.seriesId, otherDates);
  if (recurrence) await createSeries(ctx, event.id, details, recurrence);
}

async function createSeries(
  ctx: WriteContext,
  firstEventId: string,
  details: EventDetails,
  recurrence: Recurrence,
): Promise<void> {
  if (recurrence.count === 1) return;
  const { id: seriesId } = await ctx.db
    .insertInto('eventSeries')
    .values({ everyWeeks: recurrence.everyWeeks, dateCount: recurrence.count })
    .returning('id')
    .executeTakeFirstOrThrow();
  await ctx.db.updateTable('events').set({ seriesId }).where('id', '=', firstEventId).execute();

  const laterDates = listRepeats(details, recurrence).map((schedule) => ({
    ...details,
    ...schedule,
    id: randomUUID(),
    seriesId,
  }));
  await applyToDates(laterDates, (date) => insertDraft(ctx, date));
}

async function insertDraft(
  ctx: WriteContext,
  draft: EventDetails & { id: string; seriesId: string | null },
): Promise<void> {
  assertEndAfterStart(draft);
  assertOptionsCompatible(draft);
  const threadId = await createThread(ctx, 'event');
  await ctx.db
    .insertInto('events')
    .values({ ...draft, threadId, hostId: ctx.userId, status: 'draft', createdAt: ctx.now })
    .execute();
}

async function deleteSeriesDates(
  ctx: SystemWriteContext,
  seriesId: string | null,
  dates: Pick<LockedEvent, 'id' | 'threadId'>[],
): Promise<void> {
  const eventIds = dates.map((date) => date.id);
  const threadIds = dates.map((date) => date.threadId);
  await ctx.db.deleteFrom('events').where(isAnyOf('id', eventIds)).execute();
  await ctx.db.deleteFrom('eventSeries').where('id', '=', seriesId).execute();
  await deleteThreads(ctx, threadIds);
}
