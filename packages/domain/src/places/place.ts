import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates.ts';

export const MAX_PLACE_LABEL_LENGTH = 200;

export const placeSchema = z.object({ label: z.string(), ...coordinatesSchema.shape });
export type Place = z.infer<typeof placeSchema>;

export const GAZETTEER_KINDS = ['town', 'neighbourhood', 'park'] as const;
export type GazetteerKind = (typeof GAZETTEER_KINDS)[number];

/** A venue is a place that users named, such as the place of an event. */
const placeKindSchema = z.enum([...GAZETTEER_KINDS, 'venue']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeResultSchema = placeSchema.extend({ kind: placeKindSchema });
export type PlaceResult = z.infer<typeof placeResultSchema>;

export const mapLabelSchema = z.object({
  name: z.string(),
  ...coordinatesSchema.shape,
  kind: z.enum(GAZETTEER_KINDS),
  /** 0 when unknown. */
  population: z.int(),
});
export type MapLabel = z.infer<typeof mapLabelSchema>;
