import { contract } from '@turnout/domain/api/contract.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import type { ReadContext } from '../../core/context.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { inviteConnections, withdrawInvitation } from '../events/invitations.ts';
import { loadEventView } from '../events/view.ts';
import { setCheckIn, setNoShows } from './attendance.ts';
import { inviteCommunity } from './community-invitation.ts';
import { listHostedEvents } from './dashboard.ts';
import { addGuest, listGuests, removeGuest } from './guests.ts';
import { messageRegistrants } from './host-message.ts';
import { exportRegister } from './register-csv.ts';
import { listRegistrants, loadRegistrantState } from './register.ts';
import { readmitRegistrant, removeRegistrant } from './removal.ts';
import { addWalkIn } from './walk-ins.ts';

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
  defineRoute(contract.listRegistrants, async (ctx, { params, query }) => {
    const [page, event, guests] = await Promise.all([
      listRegistrants(ctx, params.id, query.cursor),
      loadEventView(ctx, params.id),
      listGuests(ctx, params.id),
    ]);
    return { ...page, event, guests };
  }),
  defineRoute(contract.exportRegister, (ctx, { params }) => exportRegister(ctx, params.id)),
  defineWriteRoute(contract.addWalkIn, {
    apply: (ctx, { params, body }) => addWalkIn(ctx, params.id, body),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.addGuest, {
    apply: (ctx, { params, body }) =>
      addGuest(ctx, params.id, { id: params.guestId, name: body.name }),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.removeGuest, {
    apply: (ctx, { params }) => removeGuest(ctx, params.id, params.guestId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.setNoShows, {
    apply: (ctx, { params, body }) => setNoShows(ctx, params.id, body),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.inviteCommunity, {
    apply: (ctx, { params, body }) => inviteCommunity(ctx, params.id, body),
    respond: () => ({}),
  }),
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
