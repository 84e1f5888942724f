import { ApiError } from '@turnout/domain/api/errors.ts';
import { formatInstant } from '@turnout/domain/events/schedule.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { max } from 'date-fns/max';
import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { settleDrawIfDue } from './draw.ts';
import type { LockedEvent } from './locks.ts';
import { signalRegisterChanged } from './register-signal.ts';
import { admitUsers } from './waitlist.ts';

export function findSignUpRefusal(event: LockedEvent, now: Date): ApiError | null {
  const phase = getSignUpPhase(event, now);
  if (phase.name !== 'upcoming') return null;
  return new ApiError(
    'event-closed',
    `Sign-up opens on ${formatInstant(phase.endsAt, event.timeZone)}`,
  );
}

/** Enters `userIds` in the event's draw if that is still to come, and otherwise admits them. */
export async function signUpUsers(
  ctx: SystemWriteContext,
  event: LockedEvent,
  userIds: string[],
): Promise<void> {
  if (event.drawWindowHours) {
    // `ctx.now` precedes `drawnAt` when this transaction waited for the lock behind the draw.
    const now = max([ctx.now, event.drawnAt ?? ctx.now]);
    if (getSignUpPhase(event, now).name !== 'open') return enterDraw(ctx, event, userIds);
    await settleDrawIfDue(ctx, event);
  }
  await admitUsers(ctx, event, userIds);
}

async function enterDraw(
  ctx: SystemWriteContext,
  event: LockedEvent,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await sql`
    insert into registrations (event_id, user_id, status, created_at)
    select ${event.id}, unnest(${userIds}::uuid[]), 'entered', ${ctx.now}
    on conflict (event_id, user_id) do update set status = excluded.status
  `.execute(ctx.db);
  signalRegisterChanged(ctx, event);
}
