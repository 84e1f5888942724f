import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { loadMemberCard, replaceCardToken } from './member-card.ts';
import { redeemOffer } from './redemption.ts';
import { listOffers, loadRedemption } from './view.ts';

export const cardRoutes: Route[] = [
  defineRoute(contract.getMemberCard, loadMemberCard),
  defineWriteRoute(contract.replaceMemberCard, {
    apply: replaceCardToken,
    respond: loadMemberCard,
  }),
  defineRoute(contract.listOffers, (ctx, { query }) => listOffers(ctx, query.cursor)),
  defineWriteRoute(contract.redeemOffer, {
    apply: (ctx, { params }) => redeemOffer(ctx, params.id),
    respond: (ctx, { params }) => loadRedemption(ctx, params.id),
  }),
];
