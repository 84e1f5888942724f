import { contract } from '@turnout/domain/api/contract.ts';
import { endSession } from '../../core/sessions.ts';
import { defineWriteRoute, type Route } from '../../http/route.ts';

export const authRoutes: Route[] = [
  defineWriteRoute(contract.signOut, {
    apply: (ctx) => endSession(ctx, ctx.sessionId),
    respond: () => ({}),
  }),
];
