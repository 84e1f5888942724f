import type { Offer } from '@turnout/domain/card/card.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';
import { requireConnection } from '../../core/require-connection.ts';
import type { SessionServices } from '../../core/session/services.ts';

/** Redeems the offer and caches its code. It bypasses the outbox: only the server issues a code. */
export async function redeemOffer(
  { api, queryClient }: SessionServices,
  offerId: string,
  idempotencyKey: string,
): Promise<void> {
  try {
    const request = api.redeemOffer({ params: { id: offerId } }, { idempotencyKey });
    const redemption = await requireConnection('redeem an offer', request);
    updateCachedEntities(
      queryClient,
      (value): value is Offer => 'id' in value && value.id === offerId,
      (offer) => ({ ...offer, redemption }),
    );
  } catch (error) {
    // After a lost response, or a redemption on another device, the list has the code.
    void invalidateEndpoints(queryClient, ['listOffers']);
    throw error;
  }
}
