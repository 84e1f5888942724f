import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { EventFields, SeriesScope } from '@turnout/domain/events/event-input.ts';
import { countDaysBetweenStarts, shiftSchedule } from '@turnout/domain/events/schedule.ts';
import { isEqual } from 'es-toolkit';
import { assertCommunityHost } from '../../access/communities.ts';
import type { WriteContext } from '../../core/context.ts';
import { announceEdits, type DateEdit } from './announcements.ts';
import type { EventDetails } from './columns.ts';
import {
  assertEndAfterStart,
  assertOptionsCompatible,
  assertStartInFuture,
  mergeDetails,
} from './details.ts';
import { replaceRecurrence } from './drafts.ts';
import { settleDrawIfDue } from './draw.ts';
import { assertEventOpen, getLaterDates, lockHostedSeries, type LockedEvent } from './locks.ts';
import { applyToDates } from './series.ts';
import { countGoing, promoteFromWaitlist } from './waitlist.ts';

export async function editEvent(
  ctx: WriteContext,
  eventId: string,
  { recurrence, ...changes }: Partial<EventFields>,
  scope: SeriesScope,
): Promise<void> {
  const series = await lockHostedSeries(ctx, eventId);
  const { event } = series;
  if (changes.communityId) await assertCommunityHost(ctx, changes.communityId);

  const details = mergeDetails(event, changes);
  const firstEdit = await saveDetails(ctx, event, details);

  const isRescheduled = changes.startAt !== undefined || changes.endAt !== undefined;
  const laterEdits = await applyToDates(getLaterDates(series, scope), (date) => {
    const schedule = isRescheduled
      ? shiftSchedule(details, countDaysBetweenStarts(event, date))
      : {};
    return saveDetails(ctx, date, { ...mergeDetails(date, changes), ...schedule });
  });

  if (recurrence !== undefined) await replaceRecurrence(ctx, series, details, recurrence);
  if (event.status === 'draft') return;

  if (event.seriesId) await updateExceptionState(ctx, firstEdit, scope);
  for (const edit of laterEdits) await shiftOriginalStart(ctx, edit);
  const edits = [firstEdit, ...laterEdits];
  await announceEdits(ctx, edits);
  const editedDates = edits.map(({ after }) => after);
  await promoteFromWaitlist(ctx, editedDates);
  for (const { before, after } of edits) {
    // The edit can have removed the window, or moved its end into the past.
    if (before.drawWindowHours) await settleDrawIfDue(ctx, after);
  }
}

async function saveDetails(
  ctx: WriteContext,
  event: LockedEvent,
  details: EventDetails,
): Promise<DateEdit> {
  assertEndAfterStart(details);
  assertOptionsCompatible(details);
  if (event.status !== 'draft') await assertPublishedEditAllowed(ctx, event, details);
  // A capacity that the host chose includes no extra spots.
  const extraSpotCount = details.capacity === event.capacity ? event.extraSpotCount : 0;
  const columns = { ...details, extraSpotCount };
  await ctx.db.updateTable('events').set(columns).where('id', '=', event.id).execute();
  return { before: event, after: { ...event, ...columns } };
}

/** A date that is edited alone becomes an exception, which `extendSeries` does not copy. */
async function updateExceptionState(
  ctx: WriteContext,
  { before, after }: DateEdit,
  scope: SeriesScope,
): Promise<void> {
  if (scope === 'this' && isEqual(before, after)) return;
  const originalStartAt = scope === 'this' ? (before.originalStartAt ?? before.startAt) : null;
  await ctx.db.updateTable('events').set({ originalStartAt }).where('id', '=', before.id).execute();
}

/** An exception moves with its series, so that `extendSeries` neither repeats nor skips its week. */
async function shiftOriginalStart(ctx: WriteContext, { before, after }: DateEdit): Promise<void> {
  if (!before.originalStartAt) return;
  const shiftMs = after.startAt.getTime() - before.startAt.getTime();
  const originalStartAt = new Date(before.originalStartAt.getTime() + shiftMs);
  await ctx.db.updateTable('events').set({ originalStartAt }).where('id', '=', before.id).execute();
}

async function assertPublishedEditAllowed(
  ctx: WriteContext,
  event: LockedEvent,
  details: EventDetails,
): Promise<void> {
  assertEventOpen(event, ctx.now);
  if (details.startAt.getTime() !== event.startAt.getTime()) assertStartInFuture(details, ctx.now);
  if (details.capacity < (await countGoing(ctx, event))) {
    throw createFieldError(
      'capacity',
      'Capacity below current sign-ups',
      'capacity-below-sign-ups',
    );
  }
}
