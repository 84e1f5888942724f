import { z } from 'zod';
import { idSchema } from '../validation/id.ts';
import { createTextSchema } from '../validation/text.ts';

const subjectKindSchema = z.enum(['post', 'comment', 'message', 'event', 'community', 'person']);
export type SubjectKind = z.infer<typeof subjectKindSchema>;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'danger',
  'fake',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or bullying',
  hate: 'Hate speech',
  sexual: 'Nudity or sexual content',
  danger: 'Violence or danger',
  fake: 'Fake or misleading',
  other: 'Something else',
};

export const reportExplanationSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  details: createTextSchema({ label: 'Details', maxLength: 1000 }).default(''),
});

export const reportFieldsSchema = reportExplanationSchema.extend({
  subjectKind: subjectKindSchema,
  subjectId: idSchema,
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;
