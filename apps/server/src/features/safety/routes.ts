import { contract } from '@turnout/domain/api/contract.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts';
import { listEndedChats } from './ended-chats.ts';
import { createReport } from './reports.ts';

export const safetyRoutes: Route[] = [
  defineRoute(contract.listBlocks, async (ctx) => toSinglePage(await listBlockedUsers(ctx))),
  defineWriteRoute(contract.blockUser, {
    apply: (ctx, { params }) => blockUser(ctx, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.unblockUser, {
    apply: (ctx, { params }) => unblockUser(ctx, params.userId),
    respond: () => ({}),
  }),
  defineRoute(contract.listEndedChats, async (ctx) => toSinglePage(await listEndedChats(ctx))),
  defineWriteRoute(contract.createReport, {
    apply: (ctx, { params, body }) => createReport(ctx, params.id, body),
    respond: () => ({}),
  }),
];
