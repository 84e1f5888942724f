import { ApiError } from '@turnout/domain/api/errors.ts';
import { MAX_CAPACITY } from '@turnout/domain/events/event-input.ts';
import type { RegistrationStatus } from '@turnout/domain/events/registration.ts';
import { formatStart } from '@turnout/domain/events/schedule.ts';
import type { WalkIn } from '@turnout/domain/hosting/endpoints.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import { sql } from 'kysely';
import { isBannedFromEvent } from '../../access/communities.ts';
import { isNotBlocked } from '../../access/users.ts';
import type { WriteContext } from '../../core/context.ts';
import type { LockedEvent } from '../events/locks.ts';
import { addExtraSpots, admitUsers, countFreeSpots } from '../events/waitlist.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { lockRegister, updateCheckIn } from './attendance.ts';

interface Arrival {
  id: string;
  status: RegistrationStatus | null;
  isExcluded: boolean;
}

/** Someone who turns out to have a spot is only checked in, since a device's register can be stale. */
export async function addWalkIn(ctx: WriteContext, eventId: string, walkIn: WalkIn): Promise<void> {
  const event = await lockRegister(ctx, eventId);
  const arrival = await loadArrival(ctx, event, walkIn);
  if (arrival.status !== 'going') await admitWalkIn(ctx, event, arrival);
  await updateCheckIn(ctx, event, arrival.id, true);
}

async function admitWalkIn(ctx: WriteContext, event: LockedEvent, arrival: Arrival): Promise<void> {
  if (arrival.isExcluded || arrival.status === 'removed') {
    throw new ApiError('forbidden', "This person can't be added to this event");
  }
  await admitUsers(ctx, await ensureFreeSpot(ctx, event), [arrival.id]);
  await ctx.db
    .updateTable('registrations')
    .set({ isWalkIn: true })
    .where('eventId', '=', event.id)
    .where('userId', '=', arrival.id)
    .execute();
  await notifyUsers(ctx, [arrival.id], {
    kind: 'event-walk-in',
    title: `Checked in: ${event.title}`,
    body: `A host added you as a walk-in for ${formatStart(event)}.`,
    path: getEventPath(event.id),
  });
}

/** Raises a full event's capacity by one, so that those going never exceed it. */
async function ensureFreeSpot(ctx: WriteContext, event: LockedEvent): Promise<LockedEvent> {
  if ((await countFreeSpots(ctx, event)) > 0) return event;
  if (event.capacity >= MAX_CAPACITY) {
    throw new ApiError(
      'conflict',
      `An event has at most ${MAX_CAPACITY} spots. Add this person by name.`,
    );
  }
  return addExtraSpots(ctx, event, 1);
}

/** A host can name only someone on the register. Anyone else consents by showing their card. */
function loadArrival(ctx: WriteContext, event: LockedEvent, walkIn: WalkIn): Promise<Arrival> {
  const userId = sql.ref<string>('users.id');
  const isExcluded = sql<boolean>`(
    users.suspended_at is not null
    or ${isBannedFromEvent(userId)}
    or not ${isNotBlocked(userId, 'events.hostId')}
  )`;
  const arrivals = ctx.db
    .selectFrom('users')
    .innerJoin('events', (join) => join.on('events.id', '=', event.id))
    .leftJoin('registrations', (join) =>
      join.onRef('userId', '=', 'users.id').on('eventId', '=', event.id),
    )
    .select(['users.id', 'registrations.status', isExcluded.as('isExcluded')]);
  if ('cardToken' in walkIn) {
    return arrivals
      .where('cardToken', '=', walkIn.cardToken)
      .executeTakeFirstOrThrow(
        () => new ApiError('not-found', "This card isn't valid. It may have been replaced."),
      );
  }
  return arrivals
    .where('users.id', '=', walkIn.userId)
    .where((eb) => eb('registrations.status', '<>', 'left').or('isInvited', '=', true))
    .executeTakeFirstOrThrow(
      () => new ApiError('not-found', "This person isn't on the register. Scan their card."),
    );
}
