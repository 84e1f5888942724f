import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { verifyOwnership } from '../auth/ownership.ts';
import { deleteAccount } from './delete-account.ts';

export const deletionRoutes: Route[] = [
  defineRoute(contract.deleteMe, async (ctx, { body }) => {
    await verifyOwnership(ctx, body);
    await deleteAccount(ctx, ctx.userId);
    return {};
  }),
];
