import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createSystemContext, type SystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { addBinaryBodyRoute } from '../../http/binary-body.ts';
import { redeemLinkToken } from '../auth/codes.ts';
import { DELETION_PAGE_PATH } from '../auth/suspension-notice.ts';
import { html } from '../pages/html.ts';
import { sendPage, type Page } from '../pages/layout.ts';
import { deleteAccount } from './delete-account.ts';

const paramsSchema = z.object({ linkToken: z.string() });

const CONFIRMATION_PAGE: Page = {
  title: 'Delete your account for good?',
  body: html`<p>
      Your profile, activities, weight, moments, photos and connections are erased. Your messages
      stay, from “Deleted user”. Communities you own pass to another host or close, and events left
      with no host are cancelled.
    </p>
    <p>You won't be able to get the account back.</p>
    <form method="post"><button class="danger">Delete for good</button></form>`,
};

const DELETED_PAGE: Page = {
  title: 'Your account has been deleted',
  body: html`<p>You can close this page.</p>`,
};

const INVALID_LINK_PAGE: Page = {
  title: 'This link no longer works',
  body: html`<p>
    If your account is still suspended, <a href="/sign-in">sign in</a> to get a new one.
  </p>`,
};

/** Deletes a suspended account, which has no session. GET changes nothing, because mail scanners open links. */
export function registerDeletionPage(app: FastifyInstance, services: Services): void {
  addBinaryBodyRoute(app, {
    method: ['GET', 'POST'],
    url: `${DELETION_PAGE_PATH}/:linkToken`,
    schema: { hide: true },
    async handler({ method, params }, reply) {
      if (method !== 'POST') return sendPage(reply, CONFIRMATION_PAGE);
      const ctx = createSystemContext(services);
      const userId = await redeemDeletionLink(ctx, paramsSchema.parse(params).linkToken);
      if (!userId) return sendPage(reply.status(400), INVALID_LINK_PAGE);
      await deleteAccount(ctx, userId);
      return sendPage(reply, DELETED_PAGE);
    },
  });
}

/** Returns the id of the suspended user whose address `linkToken` proves. */
async function redeemDeletionLink(
  ctx: SystemContext,
  linkToken: string,
): Promise<string | undefined> {
  const address = await redeemLinkToken(ctx, linkToken);
  if (!address) return undefined;
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(address.kind, '=', address.value)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return user?.id;
}
