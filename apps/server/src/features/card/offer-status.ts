export type OfferStatus = 'upcoming' | 'active' | 'expired' | 'withdrawn';

interface OfferValidity {
  validFrom: Date;
  validTo: Date;
  withdrawnAt: Date | null;
}

export function getOfferStatus(offer: OfferValidity, now: Date): OfferStatus {
  if (offer.withdrawnAt) return 'withdrawn';
  if (now < offer.validFrom) return 'upcoming';
  return now > offer.validTo ? 'expired' : 'active';
}
