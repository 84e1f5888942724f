import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { activitySchema } from '../validation/choices.ts';

const eventPinSchema = coordinatesSchema.extend({
  kind: z.literal('event'),
  id: z.string(),
  title: z.string(),
  activity: activitySchema,
});

const communityPinSchema = coordinatesSchema.extend({
  kind: z.literal('community'),
  id: z.string(),
  name: z.string(),
  activity: activitySchema,
});

const clusterSchema = coordinatesSchema.extend({
  kind: z.literal('cluster'),
  count: z.int(),
  /** The smallest box that contains every member. */
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});
export type Cluster = z.infer<typeof clusterSchema>;

export const pinSchema = z.discriminatedUnion('kind', [
  eventPinSchema,
  communityPinSchema,
  clusterSchema,
]);
export type Pin = z.infer<typeof pinSchema>;
