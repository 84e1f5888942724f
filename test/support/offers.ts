import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';

/** An offer that is active for the next week. */
export function createOffer(server, fields = {}) {
  const now = server.clock.getNow();
  return server.db
    .insertInto('offers')
    .values({
      partnerName: 'Lakeside Café',
      title: 'Free coffee',
      terms: 'Any regular hot drink, until noon.',
      validFrom: addDays(now, -1),
      validTo: addDays(now, 7),
      timeZone: 'Europe/London',
      code: `COFFEE-${randomUUID().slice(0, 8)}`,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function redeemOffer(user, offer, options) {
  return user.api.redeemOffer({ params: { id: offer.id } }, options);
}
