import { contract } from '@turnout/domain/api/contract.ts';
import { endSession } from '../../core/sessions.ts';
import { definePublicRoute, defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { loadMe } from '../users/view.ts';
import { parseAddress } from './address.ts';
import { changePassword } from './change-password.ts';
import { sendCode, sendOwnCode } from './send-code.ts';
import { signIn } from './sign-in.ts';

export const authRoutes: Route[] = [
  definePublicRoute(contract.requestCode, async (ctx, { body, ipAddress }) => {
    await sendCode(ctx, parseAddress(body), ipAddress);
    return {};
  }),
  definePublicRoute(contract.signIn, async (ctx, { body, ipAddress }) => {
    const { token, userId } = await signIn(ctx, body, ipAddress);
    return { token, user: await loadMe(ctx, userId) };
  }),
  defineWriteRoute(contract.signOut, {
    apply: (ctx) => endSession(ctx, ctx.sessionId),
    respond: () => ({}),
  }),
  defineRoute(contract.requestOwnCode, async (ctx, { body, ipAddress }) => {
    await sendOwnCode(ctx, body.purpose, ipAddress);
    return {};
  }),
  defineRoute(contract.changePassword, async (ctx, { body: { newPassword, ...proof } }) => {
    await changePassword(ctx, newPassword, proof);
    return loadMe(ctx, ctx.userId);
  }),
];
