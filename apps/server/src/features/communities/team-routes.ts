import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import {
  approveMember,
  banMember,
  declineRequest,
  removeMember,
  unbanMember,
} from './admission.ts';
import { setMemberRole } from './roles.ts';
import { listNonMembers } from './standing.ts';

export const teamRoutes: Route[] = [
  defineRoute(contract.listNonMembers, (ctx, { params, query }) =>
    listNonMembers(ctx, params.id, query),
  ),
  defineWriteRoute(contract.setMemberRole, {
    apply: (ctx, { params, body }) => setMemberRole(ctx, params.id, params.userId, body.role),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.approveMember, {
    apply: (ctx, { params }) => approveMember(ctx, params.id, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.declineRequest, {
    apply: (ctx, { params }) => declineRequest(ctx, params.id, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.removeMember, {
    apply: (ctx, { params }) => removeMember(ctx, params.id, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.banMember, {
    apply: (ctx, { params }) => banMember(ctx, params.id, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.unbanMember, {
    apply: (ctx, { params }) => unbanMember(ctx, params.id, params.userId),
    respond: () => ({}),
  }),
];
