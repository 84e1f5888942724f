import { z } from 'zod';
import { activityViewSchema } from '../activities/activity.ts';

export const MAX_UPLOAD_BYTES = 2 * 1024 ** 3;
export const MAX_FILE_NAME_LENGTH = 255;

export const activityImportSchema = z.object({
  id: z.string(),
  /** `failed` when it ended with nothing saved and nothing skipped. */
  status: z.enum(['running', 'done', 'failed']),
  fileName: z.string(),
  createdAt: z.string(),
  /** Counts activity files and manual entries. 0 until the upload has been listed. */
  totalCount: z.int(),
  processedCount: z.int(),
  savedCount: z.int(),
  skippedCount: z.int(),
  failedCount: z.int(),
});
export type ActivityImport = z.infer<typeof activityImportSchema>;

const importResultSchema = z.object({
  name: z.string(),
  outcome: z.enum(['saved', 'skipped', 'failed']),
  /** Why it failed, in users' words. */
  reason: z.string().nullable(),
  /** The saved activity, or the one that a skipped item duplicates. Null once that is deleted. */
  activityId: z.string().nullable(),
  /** A summary of that activity. */
  activity: activityViewSchema
    .pick({ type: true, startedAt: true, distanceM: true, durationSec: true })
    .nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importDetailSchema = activityImportSchema.extend({
  /** Empty while the import is running. */
  results: z.array(importResultSchema),
});
export type ImportDetail = z.infer<typeof importDetailSchema>;
