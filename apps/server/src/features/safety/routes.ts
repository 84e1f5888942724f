import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts';
import { listEndedChats } from './ended-chats.ts';
import { createReport } from './reports.ts';

export const safetyRoutes: Route[] = [
  defineRoute(contract.listBlocks, async (ctx) => ({
    items: await listBlockedUsers(ctx),
    nextCursor: null,
  })),
  defineWriteRoute(contract.blockUser, {
    apply: (ctx, { params }) => blockUser(ctx, params.userId),
    respond: () => ({}),
  }),
  defineWriteRoute(contract.unblockUser, {
    apply: (ctx, { params }) => unblockUser(ctx, params.userId),
    respond: () => ({}),
  }),
  defineRoute(contract.listEndedChats, async (ctx) => ({
    items: await listEndedChats(ctx),
    nextCursor: null,
  })),
  defineWriteRoute(contract.createReport, {
    apply: (ctx, { params, body }) => createReport(ctx, params.id, body),
    respond: () => ({}),
  }),
];
