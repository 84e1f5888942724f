import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '@turnout/domain/api/errors.ts';
import {
  countDaysBetweenStarts,
  shiftSchedule,
  type Schedule,
} from '@turnout/domain/events/schedule.ts';
import { daysInWeek } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import { assertCommunityHost, isBannedFromEvent } from '../../access/communities.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import { createThread } from '../chat/threads.ts';
import { EVENT_DETAIL_COLUMNS } from './columns.ts';
import { assertEndAfterStart } from './details.ts';
import { lockHostedSeries, type LockedEvent } from './locks.ts';
import { applyToDates } from './series.ts';

const MAX_UPCOMING_DATE_COUNT = 52;

/** Publishes `count` copies of the series' last uncancelled date, continuing its rhythm. */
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
  const template = dates.findLast((date) => date.status !== 'cancelled');
  if (!template) throw new ApiError('event-closed', 'Every date of this series was cancelled');
  if (template.communityId) await assertCommunityHost(ctx, template.communityId);
  assertWithinDateLimit(dates, count, ctx.now);

  const { everyWeeks } = await ctx.db
    .selectFrom('eventSeries')
    .select('everyWeeks')
    .where('id', '=', event.seriesId)
    .executeTakeFirstOrThrow();
  const schedules: Schedule[] = [];
  let dayCount = countDaysBetweenStarts(template, dates.at(-1) ?? template);
  while (schedules.length < count) {
    dayCount += everyWeeks * daysInWeek;
    const schedule = shiftSchedule(template, dayCount);
    if (schedule.startAt > ctx.now) schedules.push(schedule);
  }
  await applyToDates(schedules, (schedule) => insertCopy(ctx, template, schedule));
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

/** The copy keeps the template's invitations, and none of its sign-ups. */
async function insertCopy(
  ctx: WriteContext,
  template: LockedEvent,
  schedule: Schedule,
): Promise<void> {
  assertEndAfterStart(schedule);
  const id = randomUUID();
  const hostId = template.hostId ?? ctx.userId;
  await ctx.db
    .insertInto('events')
    .values({
      ...pick(template, [...EVENT_DETAIL_COLUMNS, 'seriesId']),
      ...schedule,
      id,
      hostId,
      capacity: template.capacity - template.extraSpotCount,
      threadId: await createThread(ctx, 'event'),
      status: 'published',
      createdAt: ctx.now,
    })
    .execute();
  await sql`
    insert into registrations (event_id, user_id, status, is_invited, created_at)
    select ${id}, user_id, 'invited', true, ${ctx.now}
    from registrations join events on events.id = registrations.event_id
    where event_id = ${template.id}
      and is_invited
      and registrations.status <> 'removed'
      and ${isNotBlocked(hostId, 'userId')}
      and not ${isBannedFromEvent(sql.ref('registrations.userId'))}
  `.execute(ctx.db);
}
