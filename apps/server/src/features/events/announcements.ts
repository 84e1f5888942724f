import { ACTIVE_STATUSES } from '@turnout/domain/events/registration.ts';
import { formatSchedule, formatStart } from '@turnout/domain/events/schedule.ts';
import { getEventPath } from '@turnout/domain/notifications/notification.ts';
import { isEqual, pick } from 'es-toolkit';
import type { SystemWriteContext } from '../../core/context.ts';
import { postSystemMessage } from '../chat/system-message.ts';
import { notifyUsers } from '../notifications/notify.ts';
import type { LockedEvent } from './locks.ts';

export async function announcePromotion(
  ctx: SystemWriteContext,
  event: LockedEvent,
  userIds: string[],
): Promise<void> {
  await notifyUsers(ctx, userIds, {
    kind: 'waitlist-promoted',
    title: `You're in: ${event.title}`,
    body: `A spot opened up, so you're going on ${formatStart(event)}.`,
    path: getEventPath(event.id),
  });
}

export async function announceCancellation(
  ctx: SystemWriteContext,
  event: LockedEvent,
): Promise<void> {
  await postSystemMessage(ctx, event.threadId, 'This event was cancelled.');
  await notifyUsers(ctx, await listRegistrantIds(ctx, event), {
    kind: 'event-cancelled',
    title: `Cancelled: ${event.title}`,
    body: `It won't take place on ${formatStart(event)}.`,
    path: getEventPath(event.id),
  });
}

/** Announces a new time or place. Other edits are silent. */
export async function announceChanges(
  ctx: SystemWriteContext,
  before: LockedEvent,
  after: LockedEvent,
): Promise<void> {
  const hasChanged = (...columns: (keyof LockedEvent)[]): boolean =>
    !isEqual(pick(before, columns), pick(after, columns));
  const sentences: string[] = [];
  if (hasChanged('startAt', 'endAt')) sentences.push(`New time: ${formatSchedule(after)}.`);
  if (hasChanged('timeZone')) sentences.push(`New time zone: ${after.timeZone}.`);
  if (hasChanged('lat', 'lon', 'placeLabel')) sentences.push(`New place: ${after.placeLabel}.`);
  if (sentences.length === 0) return;

  const body = sentences.join(' ');
  await postSystemMessage(ctx, after.threadId, body);
  await notifyUsers(ctx, await listRegistrantIds(ctx, after), {
    kind: 'event-changed',
    title: `Changed: ${after.title}`,
    body,
    path: getEventPath(after.id),
  });
}

/** Those going and those on the waitlist. */
export async function listRegistrantIds(
  ctx: SystemWriteContext,
  event: LockedEvent,
): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('registrations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
  return rows.map((row) => row.userId);
}
