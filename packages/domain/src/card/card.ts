import { z } from 'zod';
import { instantSchema } from '../time/instant.ts';
import { idSchema } from '../validation/id.ts';

export const memberCardSchema = z.object({
  /** The content of the QR code. Its last path segment is the card's random token. */
  url: z.string(),
  memberSince: instantSchema,
});
export type MemberCard = z.infer<typeof memberCardSchema>;

/** Null unless `scannedText` is the content of a member card's QR code. */
export function findCardToken(scannedText: string): string | null {
  return idSchema.safeParse(/\/cards\/([^/]+)$/.exec(scannedText)?.[1]).data ?? null;
}

export const redemptionSchema = z.object({
  offerId: idSchema,
  /** Unique to this redemption. */
  code: z.string(),
  /** The partner's own code, which is the same for every member. */
  offerCode: z.string(),
  /** The content of the QR code: the page for venue staff. */
  url: z.string(),
  redeemedAt: instantSchema,
  usedAt: instantSchema.nullable(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const offerSchema = z.object({
  id: idSchema,
  partnerName: z.string(),
  title: z.string(),
  terms: z.string(),
  validFrom: instantSchema,
  /** The last instant at which the offer is valid. */
  validTo: instantSchema,
  /** The UTC offset of the offer's time zone at `validTo`. */
  validToOffsetMinutes: z.number(),
  /** The viewer's own. */
  redemption: redemptionSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;
