import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { API_PREFIX } from '@turnout/domain/api/protocol.ts';
import { assertEventVisible } from '../../access/events.ts';
import type { ReadContext, SystemContext, WriteContext } from '../../core/context.ts';

interface CalendarOwner {
  id: string;
  calendarToken: string;
}

export async function loadCalendarAddress(ctx: ReadContext): Promise<{ url: string }> {
  const { calendarToken } = await loadCalendarOwner(ctx, 'id', ctx.userId);
  return toAddress(ctx, `/calendars/${calendarToken}/turnout.ics`);
}

export async function replaceCalendarToken(ctx: WriteContext): Promise<void> {
  await ctx.db
    .updateTable('users')
    .set({ calendarToken: randomUUID() })
    .where('id', '=', ctx.userId)
    .execute();
}

/** The address holds a signature instead of the token, so passing it on exposes only this event. */
export async function loadEventCalendarAddress(
  ctx: ReadContext,
  eventId: string,
): Promise<{ url: string }> {
  await assertEventVisible(ctx, eventId);
  const owner = await loadCalendarOwner(ctx, 'id', ctx.userId);
  const signature = signEventId(owner, eventId).toString('hex');
  return toAddress(ctx, `/events/${eventId}/event.ics?userId=${owner.id}&signature=${signature}`);
}

export async function verifyEventSignature(
  ctx: SystemContext,
  eventId: string,
  { userId, signature }: { userId: string; signature: string },
): Promise<void> {
  const owner = await loadCalendarOwner(ctx, 'id', userId);
  if (!timingSafeEqual(signEventId(owner, eventId), Buffer.from(signature, 'hex'))) {
    throw createCalendarNotFoundError();
  }
}

/** A suspended user's addresses stop working, as their sessions do. */
export function loadCalendarOwner(
  ctx: SystemContext,
  column: keyof CalendarOwner,
  value: string,
): Promise<CalendarOwner> {
  return ctx.db
    .selectFrom('users')
    .select(['id', 'calendarToken'])
    .where(column, '=', value)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(createCalendarNotFoundError);
}

export function createCalendarNotFoundError(): ApiError {
  return new ApiError('not-found', "This calendar isn't available");
}

function signEventId({ calendarToken }: CalendarOwner, eventId: string): Buffer {
  return createHmac('sha256', calendarToken).update(eventId).digest();
}

function toAddress(ctx: SystemContext, path: string): { url: string } {
  return { url: ctx.services.settings.publicUrl + API_PREFIX + path };
}
