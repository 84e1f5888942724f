import { ApiError } from '@turnout/domain/api/errors.ts';
import { getClosedReason, REMOVED_MESSAGE } from '@turnout/domain/events/lifecycle.ts';
import type { RegistrationState, RegistrationStatus } from '@turnout/domain/events/registration.ts';
import { isActiveStatus } from '@turnout/domain/events/spots.ts';
import { uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { isBannedFromEvent } from '../../access/communities.ts';
import { canSeeEvent, createEventNotFoundError } from '../../access/events.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { filterOutReplays, type IdempotentRequest } from '../../core/idempotency.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { lockEvent, type LockedEvent } from './locks.ts';
import { loadRegistrationStates } from './registration-view.ts';
import { findSignUpRefusal, signUpUsers } from './sign-up.ts';

interface Applicant {
  canSeeEvent: SqlBool;
  isBanned: boolean;
  status: RegistrationStatus;
}

/**
 * Handles simultaneous join requests for one event, in arrival order and in one transaction.
 * Returns the resulting state or the refusal for each request.
 */
export async function joinEvent(
  ctx: SystemWriteContext,
  eventId: string,
  requests: IdempotentRequest[],
): Promise<(RegistrationState | ApiError)[]> {
  const event = await lockEvent(ctx, eventId);
  const userIds = requests.map((request) => request.userId);
  const applicants = await loadApplicants(ctx, eventId, userIds);
  const getRefusal = (userId: string): ApiError | null =>
    findRefusal(event, applicants.get(userId), ctx.now);

  // A refused request records no key, so that a retry is judged again.
  const acceptedRequests = requests.filter(({ userId }) => !getRefusal(userId));
  const newRequests = await filterOutReplays(ctx, acceptedRequests);
  const unregisteredIds = uniq(newRequests.map((request) => request.userId)).filter(
    (userId) => !isActiveStatus(applicants.get(userId)?.status ?? 'none'),
  );
  await signUpUsers(ctx, event, unregisteredIds);

  const getState = await loadRegistrationStates(ctx, eventId, userIds);
  return userIds.map((userId) => getRefusal(userId) ?? getState(userId));
}

function findRefusal(
  event: LockedEvent,
  applicant: Applicant | undefined,
  now: Date,
): ApiError | null {
  if (!applicant?.canSeeEvent) return createEventNotFoundError();
  if (applicant.status === 'removed') return new ApiError('forbidden', REMOVED_MESSAGE);
  // A join whose response was lost can be replayed after the event has ended. It was not refused.
  if (isActiveStatus(applicant.status) && event.status !== 'cancelled') return null;
  const closedReason = getClosedReason(event, now);
  if (closedReason) return new ApiError('event-closed', closedReason);
  if (applicant.isBanned)
    return new ApiError('forbidden', "You can't join this community's events");
  return findSignUpRefusal(event, now);
}

async function loadApplicants(
  ctx: SystemWriteContext,
  eventId: string,
  userIds: string[],
): Promise<Map<string, Applicant>> {
  const rows = await ctx.db
    .selectFrom('users')
    .innerJoin('events', (join) => join.on('events.id', '=', eventId))
    .leftJoin('registrations', (join) =>
      join.onRef('registrations.userId', '=', 'users.id').on('registrations.eventId', '=', eventId),
    )
    .select([
      'users.id',
      'registrations.status',
      canSeeEvent(sql.ref('users.id')).as('canSeeEvent'),
      isBannedFromEvent(sql.ref('users.id')).as('isBanned'),
    ])
    .where(isAnyOf('users.id', userIds))
    .execute();
  return new Map(rows.map((row) => [row.id, { ...row, status: row.status ?? 'none' }]));
}
