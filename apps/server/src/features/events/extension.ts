import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import {
  countDaysBetweenStarts,
  shiftSchedule,
  type Schedule,
} from '@turnout/domain/events/schedule.ts';
import { getPlannedCapacity } from '@turnout/domain/events/spots.ts';
import { daysInWeek } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import { assertCommunityHost, isBannedFromEvent } from '../../access/communities.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { createThread } from '../chat/threads.ts';
import { EVENT_DETAIL_COLUMNS } from './columns.ts';
import { assertEndAfterStart } from './details.ts';
import { chooseHostId, lockHostedSeries, type LockedEvent } from './locks.ts';
import { signalRegisterChanged } from './register-signal.ts';
import { applyToDates } from './series.ts';

const MAX_UPCOMING_DATE_COUNT = 52;

/** Publishes `count` copies of the series' last date that is neither cancelled nor an exception. */
export async function extendSeries(
  ctx: WriteContext,
  eventId: string,
  count: number,
): Promise<void> {
  // The second read sees the dates that a concurrent extension added while this one waited.
  await lockHostedSeries(ctx, eventId);
  const { event, dates } = await lockHostedSeries(ctx, eventId);
  if (!event.seriesId || event.status === 'draft') {
    throw new ApiError('conflict', 'Only a published series can get more dates');
  }
  const uncancelledDates = dates.filter((date) => date.status !== 'cancelled');
  const lastDate = uncancelledDates.at(-1);
  if (!lastDate) throw new ApiError('event-closed', 'Every date of this series was cancelled');
  const template = uncancelledDates.findLast((date) => !date.originalStartAt) ?? lastDate;
  if (template.communityId) await assertCommunityHost(ctx, template.communityId);
  assertWithinDateLimit(dates, count, ctx.now);

  const { everyWeeks } = await ctx.db
    .selectFrom('eventSeries')
    .select('everyWeeks')
    .where('id', '=', event.seriesId)
    .executeTakeFirstOrThrow();
  const schedules = listNextSchedules(template, dates, { everyWeeks, count }, ctx.now);
  await applyToDates(schedules, async (schedule) => {
    const dateId = await insertCopy(ctx, template, schedule);
    await copyInvitations(ctx, lastDate.id, dateId);
  });
  signalRegisterChanged(ctx, template);
}

/** The future repeats of `template` that follow those for which `dates` already stand. */
function listNextSchedules(
  template: LockedEvent,
  dates: LockedEvent[],
  { everyWeeks, count }: { everyWeeks: number; count: number },
  now: Date,
): Schedule[] {
  const intervalDays = everyWeeks * daysInWeek;
  const dayOffsets = dates.map((date) =>
    countDaysBetweenStarts(template, { ...date, startAt: date.originalStartAt ?? date.startAt }),
  );
  // Rounded, because a cancelled date keeps its weekday when the series moves to another.
  let repeatIndex = Math.round(Math.max(...dayOffsets) / intervalDays);
  const schedules: Schedule[] = [];
  while (schedules.length < count) {
    repeatIndex += 1;
    const schedule = shiftSchedule(template, repeatIndex * intervalDays);
    if (schedule.startAt > now) schedules.push(schedule);
  }
  return schedules;
}

function assertWithinDateLimit(dates: LockedEvent[], addedCount: number, now: Date): void {
  const upcomingCount = dates.filter((date) => date.startAt > now).length;
  if (upcomingCount + addedCount > MAX_UPCOMING_DATE_COUNT) {
    throw createFieldError(
      'count',
      `A series can have at most ${MAX_UPCOMING_DATE_COUNT} upcoming dates, and this one has ${upcomingCount}`,
    );
  }
}

/** Returns the new date's id. */
async function insertCopy(
  ctx: WriteContext,
  template: LockedEvent,
  schedule: Schedule,
): Promise<string> {
  assertEndAfterStart(schedule);
  const id = randomUUID();
  await ctx.db
    .insertInto('events')
    .values({
      ...pick(template, [...EVENT_DETAIL_COLUMNS, 'seriesId']),
      ...schedule,
      id,
      hostId: chooseHostId(ctx, template),
      capacity: getPlannedCapacity(template),
      threadId: await createThread(ctx, 'event'),
      status: 'published',
      createdAt: ctx.now,
    })
    .execute();
  return id;
}

async function copyInvitations(
  ctx: WriteContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await sql`
    insert into registrations (event_id, user_id, status, is_invited, created_at)
    select events.id, user_id, 'invited', true, ${ctx.now}
    from registrations join events on events.id = ${targetId}
    where event_id = ${sourceId}
      and is_invited
      and registrations.status <> 'removed'
      and ${isNotBlocked(sql.ref('registrations.userId'), 'events.hostId')}
      and not ${isBannedFromEvent(sql.ref('registrations.userId'))}
  `.execute(ctx.db);
}
