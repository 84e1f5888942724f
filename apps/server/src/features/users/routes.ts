import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { updateProfile } from './update-profile.ts';
import { loadMe } from './view.ts';

export const userRoutes: Route[] = [
  defineRoute(contract.getMe, (ctx) => loadMe(ctx, ctx.userId)),
  defineWriteRoute(contract.updateMe, {
    apply: (ctx, { body }) => updateProfile(ctx, body),
    respond: (ctx) => loadMe(ctx, ctx.userId),
  }),
];
