import { createFieldError } from '@turnout/domain/api/errors.ts';
import { REPORT_REASON_LABELS, type ReportFields } from '@turnout/domain/safety/report.ts';
import { subDays } from 'date-fns/subDays';
import { claimClientId } from '../../core/client-id.ts';
import type { SystemContext, WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { queueMail } from '../notifications/email.ts';
import { copySubject } from './subjects.ts';

const RETENTION_DAYS = 90;

const REPORT_LIMIT: RateLimit = {
  name: 'reports',
  label: 'reports',
  maxCount: 50,
  window: { days: 1 },
};

export async function createReport(
  ctx: WriteContext,
  id: string,
  fields: ReportFields,
): Promise<void> {
  if (!(await claimClientId(ctx, { table: 'reports', ownerColumn: 'reporterId', id }))) return;
  const copy = await copySubject(ctx, fields.subjectKind, fields.subjectId);
  if (copy.reportedUserId === ctx.userId) {
    throw createFieldError('subjectId', "You can't report yourself");
  }
  await consumeRateLimit(ctx, REPORT_LIMIT, ctx.userId);
  await ctx.db
    .insertInto('reports')
    .values({ ...fields, ...copy, id, reporterId: ctx.userId, createdAt: ctx.now })
    .execute();
  await alertOperator(ctx, id, fields);
}

/** The e-mail holds neither the copy nor the reporter, because a mailbox would keep them for good. */
function alertOperator(
  ctx: WriteContext,
  id: string,
  { subjectKind, subjectId, reason }: ReportFields,
): Promise<void> {
  return queueMail(ctx, {
    to: ctx.services.settings.operatorEmail,
    subject: `Reported ${subjectKind}: ${REPORT_REASON_LABELS[reason]}`,
    text: [
      `Report: ${id}`,
      `Subject: ${subjectKind} ${subjectId}`,
      `Reason: ${REPORT_REASON_LABELS[reason]}`,
      '',
      `The server keeps a copy of what was reported for ${RETENTION_DAYS} days.`,
      `Read it with: npm run admin -- reports show ${id}`,
    ].join('\n'),
  });
}

export async function deleteExpiredReports(ctx: SystemContext): Promise<void> {
  await ctx.db
    .deleteFrom('reports')
    .where('createdAt', '<', subDays(ctx.now, RETENTION_DAYS))
    .execute();
}
