import { z } from 'zod';
import { userSummarySchema } from '../users/user.ts';
import { createTextSchema } from '../validation/text.ts';

export const commentTextSchema = createTextSchema({
  label: 'A comment',
  minLength: 1,
  maxLength: 1000,
});

/** A comment as one user sees it. */
export const commentViewSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  text: z.string(),
  createdAt: z.string(),
  canDelete: z.boolean(),
});
export type CommentView = z.infer<typeof commentViewSchema>;
