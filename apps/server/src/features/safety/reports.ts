import { createFieldError } from '@turnout/domain/api/errors.ts';
import type { ReportFields } from '@turnout/domain/safety/report.ts';
import { subDays } from 'date-fns/subDays';
import { claimClientId } from '../../core/client-id.ts';
import type { SystemContext, WriteContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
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
}

export async function deleteExpiredReports(ctx: SystemContext): Promise<void> {
  await ctx.db
    .deleteFrom('reports')
    .where('createdAt', '<', subDays(ctx.now, RETENTION_DAYS))
    .execute();
}
