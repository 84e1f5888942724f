import { formatSchedule, formatStart } from '@turnout/domain/events/schedule.ts';
import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import type { NotificationKind } from '@turnout/domain/notifications/notification.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import { compact, isEqual, pick, union } from 'es-toolkit';
import type { SystemWriteContext, WriteContext } from '../../core/context.ts';
import { postSystemMessage } from '../chat/system-message.ts';
import { notifyUsers } from '../notifications/notify.ts';
import type { LockedEvent } from './locks.ts';

export interface Promotion {
  event: LockedEvent;
  userIds: string[];
}

export function announcePromotions(
  ctx: SystemWriteContext,
  promotions: Promotion[],
): Promise<void> {
  const notices = promotions.map(({ event, userIds }) => ({
    event,
    userIds,
    title: `You're in: ${event.title}`,
    body: `A spot opened up, so you're going on ${formatStart(event)}.`,
  }));
  return notifyOncePerUser(ctx, 'waitlist-promoted', notices);
}

export function announceCancellations(
  ctx: SystemWriteContext,
  dates: LockedEvent[],
  editorId: string | undefined,
): Promise<void> {
  const notices = dates.map((event) => ({
    event,
    title: `Cancelled: ${event.title}`,
    body: `It won't take place on ${formatStart(event)}.`,
    threadText: 'This event was cancelled.',
  }));
  return sendNotices(ctx, 'event-cancelled', notices, editorId);
}

export interface DateEdit {
  before: LockedEvent;
  after: LockedEvent;
}

/** Announces a new time or place. Other edits are silent. */
export function announceEdits(ctx: WriteContext, edits: DateEdit[]): Promise<void> {
  const notices = edits.flatMap((edit) => {
    const body = describeEdit(edit);
    if (body === '') return [];
    return { event: edit.after, title: `Changed: ${edit.after.title}`, body, threadText: body };
  });
  return sendNotices(ctx, 'event-changed', notices, ctx.userId);
}

function describeEdit({ before, after }: DateEdit): string {
  const hasChanged = (...columns: (keyof LockedEvent)[]): boolean =>
    !isEqual(pick(before, columns), pick(after, columns));
  const sentences: string[] = [];
  if (hasChanged('startAt', 'endAt')) sentences.push(`New time: ${formatSchedule(after)}.`);
  if (hasChanged('timeZone')) sentences.push(`New time zone: ${after.timeZone}.`);
  if (hasChanged('lat', 'lon', 'placeLabel')) sentences.push(`New place: ${after.placeLabel}.`);
  return sentences.join(' ');
}

interface DateNotice {
  event: LockedEvent;
  title: string;
  body: string;
}

/**
 * Posts each notice to its date's thread, and notifies that date's registrants. Its host, who need
 * not be one, is notified too when `editorId` is a co-host.
 */
async function sendNotices(
  ctx: SystemWriteContext,
  kind: NotificationKind,
  notices: (DateNotice & { threadText: string })[],
  editorId: string | undefined,
): Promise<void> {
  const addressedNotices: AddressedNotice[] = [];
  for (const { threadText, ...notice } of notices) {
    await postSystemMessage(ctx, notice.event.threadId, threadText);
    const { hostId } = notice.event;
    const hostIds = editorId && editorId !== hostId ? compact([hostId]) : [];
    const userIds = union(await listRegistrantIds(ctx, notice.event), hostIds);
    addressedNotices.push({ ...notice, userIds });
  }
  await notifyOncePerUser(ctx, kind, addressedNotices);
}

interface AddressedNotice extends DateNotice {
  userIds: string[];
}

/**
 * `notices` are for dates of one series, in start order. A user receives one notification: that of
 * their first date, with a count of their later ones.
 */
async function notifyOncePerUser(
  ctx: SystemWriteContext,
  kind: NotificationKind,
  notices: AddressedNotice[],
): Promise<void> {
  const recipients = new Map<string, { userId: string; first: DateNotice; laterCount: number }>();
  for (const notice of notices) {
    for (const userId of notice.userIds) {
      const recipient = recipients.get(userId);
      if (recipient) recipient.laterCount += 1;
      else recipients.set(userId, { userId, first: notice, laterCount: 0 });
    }
  }

  for (const [notice, dateRecipients] of Map.groupBy(recipients.values(), ({ first }) => first)) {
    for (const [count, group] of Map.groupBy(dateRecipients, ({ laterCount }) => laterCount)) {
      const userIds = group.map(({ userId }) => userId);
      await notifyUsers(ctx, userIds, {
        kind,
        title: notice.title,
        body: appendLaterDateCount(notice.body, count),
        path: getEventPath(notice.event.id),
      });
    }
  }
}

function appendLaterDateCount(body: string, count: number): string {
  if (count === 0) return body;
  return `${body} This also affects ${formatQuantity(count, 'later date')} you signed up for.`;
}

/** Those who are going, on the waitlist or in the draw. */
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
