import { contract } from '@turnout/domain/api/contract.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import type { ReadContext } from '../../core/context.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { inviteConnections, withdrawInvitation } from '../events/invitations.ts';
import { loadEventView } from '../events/view.ts';
import { listHostedEvents } from './dashboard.ts';
import { messageRegistrants } from './host-message.ts';
import { listRegistrants, loadRegistrantState, setCheckIn } from './register.ts';
import { readmitRegistrant, removeRegistrant } from './removal.ts';

function respondWithRegistrant(
  ctx: ReadContext,
  { params }: { params: { id: string; userId: string } },
): Promise<RegistrationState> {
  return loadRegistrantState(ctx, params.id, params.userId);
}

export const hostingRoutes: Route[] = [
  defineRoute(contract.listHostedEvents, (ctx, { query }) =>
    listHostedEvents(ctx, query.list, query.cursor),
  ),
  defineRoute(contract.listRegistrants, async (ctx, { params, query }) => ({
    ...(await listRegistrants(ctx, params.id, query.cursor)),
    event: await loadEventView(ctx, params.id),
  })),
  defineWriteRoute(contract.setCheckIn, {
    apply: (ctx, { params, body }) => setCheckIn(ctx, params.id, params.userId, body.checkedIn),
    respond: respondWithRegistrant,
  }),
  defineWriteRoute(contract.removeRegistrant, {
    apply: (ctx, { params }) => removeRegistrant(ctx, params.id, params.userId),
    respond: respondWithRegistrant,
  }),
  defineWriteRoute(contract.readmitRegistrant, {
    apply: (ctx, { params }) => readmitRegistrant(ctx, params.id, params.userId),
    respond: respondWithRegistrant,
  }),
  defineWriteRoute(contract.inviteConnections, {
    apply: (ctx, { params, body }) => inviteConnections(ctx, params.id, body),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.withdrawInvitation, {
    apply: (ctx, { params: { id, userId }, query: { scope } }) =>
      withdrawInvitation(ctx, id, { userId, scope }),
    respond: respondWithRegistrant,
  }),
  defineWriteRoute(contract.messageRegistrants, {
    apply: (ctx, { params, body }) =>
      messageRegistrants(ctx, params.id, { id: params.messageId, text: body.text }),
    respond: () => ({}),
  }),
];
