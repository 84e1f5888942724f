import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates.ts';
import { MAX_PLACE_LABEL_LENGTH, type Place } from '../places/place.ts';
import { userSummarySchema } from '../users/user.ts';
import { activitySchema } from '../validation/choices.ts';
import { createTextSchema } from '../validation/text.ts';

export const communityFieldsSchema = z.object({
  name: createTextSchema({ label: 'Name', minLength: 3, maxLength: 60 }),
  description: createTextSchema({ label: 'Description', maxLength: 5000 }),
  activities: z.array(activitySchema).min(1, 'Choose at least one activity').overwrite(uniq),
  lat: latitudeSchema,
  lon: longitudeSchema,
  areaLabel: createTextSchema({ label: 'Area', minLength: 1, maxLength: MAX_PLACE_LABEL_LENGTH }),
  /** Whether a host must approve each new member. The default is false. */
  requiresApproval: z.boolean().optional(),
});
export type CommunityFields = z.infer<typeof communityFieldsSchema>;

const membershipRoleSchema = z.enum(['member', 'host']);

/** `requested`: waiting for a host's approval. */
export const standingSchema = z.enum(['requested', 'banned']);
export type Standing = z.infer<typeof standingSchema>;

export const memberSchema = userSummarySchema.extend({ role: membershipRoleSchema });
export type Member = z.infer<typeof memberSchema>;

/** The part of a community that is shown beside its content. */
export const communitySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  activities: z.array(activitySchema),
});

/** A community as one user sees it. */
export const communityViewSchema = communitySummarySchema.extend({
  ownerId: z.string().nullable(),
  threadId: z.string(),
  description: z.string(),
  /** The cover photo. */
  photoUrl: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  areaLabel: z.string(),
  createdAt: z.string(),
  memberCount: z.number(),
  /** The first few members whom the reader may see, hosts first. */
  members: z.array(memberSchema),
  /** The reader's role. Null when they are not a member. */
  role: membershipRoleSchema.nullable(),
  /** The reader's standing. Null for a member, and for someone who has not asked to join. */
  standing: standingSchema.nullable(),
  requiresApproval: z.boolean(),
  /** How many wait for approval. It is 0 unless the reader is a host. */
  requestCount: z.number(),
});
export type CommunityView = z.infer<typeof communityViewSchema>;

export function getCommunityPlace({ areaLabel, lat, lon }: CommunityFields): Place {
  return { label: areaLabel, lat, lon };
}
