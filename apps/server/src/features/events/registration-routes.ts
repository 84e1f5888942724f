import { contract } from '@turnout/domain/api/contract.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import { assertEventVisible } from '../../access/events.ts';
import { createSystemContext } from '../../core/context.ts';
import type { IdempotentRequest } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { createWriteBatcher } from '../../core/write-batcher.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { joinEvent } from './join.ts';
import { leaveEvent, loadStateAfterLeaving } from './leave.ts';
import { loadOwnRegistrationState } from './registration-view.ts';

export function createRegistrationRoutes(services: Services): Route[] {
  const joinInBatch = createWriteBatcher<IdempotentRequest, RegistrationState>(
    (eventId, requests) =>
      runInTransaction(createSystemContext(services), (ctx) => joinEvent(ctx, eventId, requests)),
  );

  return [
    defineRoute(contract.getRegistration, async (ctx, { params }) => {
      await assertEventVisible(ctx, params.id);
      return loadOwnRegistrationState(ctx, params.id);
    }),
    defineRoute(contract.joinEvent, ({ userId }, { params, idempotencyKey }) =>
      joinInBatch(params.id, { userId, idempotencyKey }),
    ),
    defineWriteRoute(contract.leaveEvent, {
      apply: (ctx, { params }) => leaveEvent(ctx, params.id),
      respond: (ctx, { params }) => loadStateAfterLeaving(ctx, params.id),
    }),
  ];
}
