import { idSchema } from '@turnout/domain/validation/id.ts';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { createSystemContext, type SystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { sendPage, type Page } from '../pages/layout.ts';
import { MEMBER_PAGE_PATH } from './member-card.ts';
import { getOfferStatus } from './offer-status.ts';
import { markRedemptionUsed, parseRedemptionCode } from './redemption.ts';
import {
  renderMemberPage,
  renderRedemptionPage,
  UNKNOWN_CODE_PAGE,
  type ScannedRedemption,
} from './staff-pages.ts';
import { REDEMPTION_PAGE_PATH } from './view.ts';

const PAGE_ROUTES = [
  { method: 'GET', path: MEMBER_PAGE_PATH, getPage: showMemberCard },
  { method: 'GET', path: REDEMPTION_PAGE_PATH, getPage: showRedemption },
  { method: 'POST', path: REDEMPTION_PAGE_PATH, getPage: acceptRedemption },
];

/** The pages that a phone's camera opens from a QR code. They need no account and no script. */
export async function registerStaffPages(app: FastifyInstance, services: Services): Promise<void> {
  await app.register((scope, _options, done) => {
    // The form has no fields, so its body is not parsed.
    scope.addContentTypeParser('application/x-www-form-urlencoded', () => Promise.resolve());
    for (const { method, path, getPage } of PAGE_ROUTES) {
      scope.route<{ Params: { code: string } }>({
        method,
        url: `${path}/:code`,
        schema: { hide: true },
        handler: async ({ params }, reply) =>
          sendStaffPage(reply, await getPage(createSystemContext(services), params.code)),
      });
    }
    done();
  });
}

function sendStaffPage(reply: FastifyReply, page: Page | undefined): FastifyReply {
  // A cached "Valid" would outlive the code's use.
  reply.header('cache-control', 'no-store');
  return page ? sendPage(reply, page) : sendPage(reply.status(404), UNKNOWN_CODE_PAGE);
}

async function showMemberCard(ctx: SystemContext, token: string): Promise<Page | undefined> {
  if (!idSchema.safeParse(token).success) return undefined;
  const member = await ctx.db
    .selectFrom('users')
    .select('createdAt')
    .where('cardToken', '=', token)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
  return member && renderMemberPage(member.createdAt);
}

async function showRedemption(ctx: SystemContext, code: string): Promise<Page | undefined> {
  const redemption = await findRedemption(ctx, code);
  return redemption && renderRedemptionPage(redemption);
}

async function acceptRedemption(ctx: SystemContext, code: string): Promise<Page | undefined> {
  const redemption = await findRedemption(ctx, code);
  const isAccepted =
    redemption?.status === 'active' &&
    (await runInTransaction(ctx, (writeCtx) => markRedemptionUsed(writeCtx, redemption.code)));
  if (!isAccepted) return showRedemption(ctx, code);
  return renderRedemptionPage({ ...redemption, status: 'accepted', usedAt: ctx.now });
}

async function findRedemption(
  ctx: SystemContext,
  codeText: string,
): Promise<ScannedRedemption | undefined> {
  const code = parseRedemptionCode(codeText);
  if (code === null) return undefined;
  const row = await ctx.db
    .selectFrom('redemptions')
    .innerJoin('offers', 'offers.id', 'redemptions.offerId')
    .select(['partnerName', 'title', 'terms', 'offers.code as offerCode', 'usedAt'])
    .select(['validFrom', 'validTo', 'timeZone', 'withdrawnAt'])
    .where('redemptions.code', '=', code)
    .executeTakeFirst();
  return row && { ...row, code, status: row.usedAt ? 'used' : getOfferStatus(row, ctx.now) };
}
