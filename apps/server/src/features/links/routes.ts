import { contract } from '@turnout/domain/api/contract.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { definePublicRoute, defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import {
  acceptInviteLink,
  createInviteLink,
  loadInviteLink,
  revokeInviteLink,
} from './invite-links.ts';
import { loadLinkTarget, readLinkCover, toEventTarget } from './targets.ts';

export const linkRoutes: Route[] = [
  definePublicRoute(contract.getLinkTarget, (ctx, { params }) => loadLinkTarget(ctx, params)),
  {
    ...definePublicRoute(contract.getLinkCover, (ctx, { params }) => readLinkCover(ctx, params)),
    // Short, because the cover can be replaced and its event can stop being public.
    responseHeaders: { 'cache-control': 'public, max-age=300' },
  },
  defineRoute(contract.getInviteLink, (ctx, { params }) => loadInviteLink(ctx, params.id)),
  defineWriteRoute(contract.createInviteLink, {
    apply: (ctx, { params }) => createInviteLink(ctx, params.id),
    respond: (ctx, { params }) => loadInviteLink(ctx, params.id),
  }),
  defineWriteRoute(contract.revokeInviteLink, {
    apply: (ctx, { params }) => revokeInviteLink(ctx, params.id),
    respond: (ctx, { params }) => loadInviteLink(ctx, params.id),
  }),
  defineRoute(contract.acceptInviteLink, async (ctx, { params }) => {
    const event = await runInTransaction(ctx, (writeCtx) =>
      acceptInviteLink(writeCtx, params.token),
    );
    return toEventTarget(event, ctx.now);
  }),
];
