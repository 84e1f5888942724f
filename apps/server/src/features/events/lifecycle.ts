import type { SeriesScope } from '@turnout/domain/events/event-input.ts';
import type { EventStatus } from '@turnout/domain/events/event.ts';
import { COMPLETION_DELAY_HOURS } from '@turnout/domain/events/lifecycle.ts';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit';
import { assertCommunityHost } from '../../access/communities.ts';
import type { SystemContext, SystemWriteContext, WriteContext } from '../../core/context.ts';
import { awardAchievements } from '../achievements/award.ts';
import { announceCancellations } from './announcements.ts';
import { assertStartInFuture } from './details.ts';
import { sendDraftInvitations } from './invitations.ts';
import {
  assertEventOpen,
  chooseHostId,
  getLaterDates,
  lockHostedSeries,
  type LockedEvent,
} from './locks.ts';
import { signalRegisterChanged } from './register-signal.ts';
import { applyToDates } from './series.ts';
import { transferEvent } from './transfer.ts';

export async function publishEvent(ctx: WriteContext, eventId: string): Promise<void> {
  const { event, dates } = await lockHostedSeries(ctx, eventId);
  if (event.status !== 'draft') return assertEventOpen(event, ctx.now);
  if (event.communityId) await assertCommunityHost(ctx, event.communityId);
  const otherDates = dates.filter((date) => date.id !== event.id);
  await publishDate(ctx, event);
  await applyToDates(otherDates, (date) => publishDate(ctx, date));
  await sendDraftInvitations(ctx, dates);
  await awardAchievements(ctx, ctx.userId);
}

export async function cancelEvent(
  ctx: WriteContext,
  eventId: string,
  scope: SeriesScope,
): Promise<void> {
  const series = await lockHostedSeries(ctx, eventId);
  await cancelDates(ctx, [series.event, ...getLaterDates(series, scope)], ctx.userId);
}

export async function completeEndedEvents(ctx: SystemContext): Promise<void> {
  await ctx.db
    .updateTable('events')
    .set({ status: 'completed' })
    .where('status', '=', 'published')
    .where('endAt', '<=', subHours(ctx.now, COMPLETION_DELAY_HOURS))
    .execute();
}

async function publishDate(ctx: WriteContext, event: LockedEvent): Promise<void> {
  assertStartInFuture(event, ctx.now);
  await setStatus(ctx, event, 'published');
  const hostId = chooseHostId(ctx, event);
  if (hostId !== event.hostId) await transferEvent(ctx, event, hostId);
}

/** A registrant is notified once for each series among `dates`. */
export async function cancelDates(
  ctx: SystemWriteContext,
  dates: LockedEvent[],
  editorId?: string,
): Promise<void> {
  const uncancelledDates = sortBy(dates, ['startAt']).filter((date) => date.status !== 'cancelled');
  for (const date of uncancelledDates) {
    assertEventOpen(date, ctx.now);
    await setStatus(ctx, date, 'cancelled');
  }
  const datesBySeries = Map.groupBy(uncancelledDates, (date) => date.seriesId ?? date.id);
  for (const seriesDates of datesBySeries.values())
    await announceCancellations(ctx, seriesDates, editorId);
}

async function setStatus(
  ctx: SystemWriteContext,
  event: LockedEvent,
  status: EventStatus,
): Promise<void> {
  await ctx.db.updateTable('events').set({ status }).where('id', '=', event.id).execute();
  signalRegisterChanged(ctx, event);
}
