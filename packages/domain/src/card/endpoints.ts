import type { EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema } from '../validation/id.ts';
import { memberCardSchema, offerSchema, redemptionSchema } from './card.ts';

export const cardEndpoints = {
  getMemberCard: {
    method: 'GET',
    path: '/me/card',
    summary: 'Get my member card',
    response: memberCardSchema,
  },
  replaceMemberCard: {
    method: 'POST',
    path: '/me/card/replacement',
    summary: 'Give my member card a new token. The old one stops working',
    response: memberCardSchema,
  },
  listOffers: {
    method: 'GET',
    path: '/offers',
    summary: 'List the active offers with my redemptions, ending soonest first',
    query: pageQuerySchema,
    response: createPageSchema(offerSchema),
  },
  redeemOffer: {
    method: 'POST',
    path: '/offers/{id}/redemption',
    summary: 'Redeem an active offer. A second attempt is refused with already-redeemed',
    params: idParamsSchema,
    response: redemptionSchema,
  },
} satisfies EndpointGroup;
