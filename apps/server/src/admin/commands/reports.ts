import { writeFile } from 'node:fs/promises';
import type { Command } from '@commander-js/extra-typings';
import truncate from 'es-toolkit/compat/truncate';
import { sql, type RawBuilder } from 'kysely';
import { getPhotoFileName } from '../../features/photos/file-name.ts';
import { logAdminAction } from '../action-log.ts';
import { parseId, resolveOperatorPath } from '../arguments.ts';
import { runWithDatabase } from '../context.ts';
import { formatTable, toPlainLine } from '../output.ts';
import { runWithServices } from '../server-context.ts';

const PREVIEW_LENGTH = 40;
const ID_DESCRIPTION = 'the id that "reports list" shows';

export function addReportCommands(program: Command): void {
  const reports = program.command('reports').description("read and resolve members' reports");
  reports
    .command('list')
    .description('list the open reports, oldest first')
    .option('--all', 'include resolved reports', false)
    .action(({ all }) => printReports(all));
  reports
    .command('show')
    .description('print a report with its copy of what was reported')
    .argument('<id>', ID_DESCRIPTION, parseId)
    .action(printReport);
  reports
    .command('save-photo')
    .description("save a report's photo as a JPEG file")
    .argument('<id>', ID_DESCRIPTION, parseId)
    .argument('<file>', 'the file to create', resolveOperatorPath)
    .action(savePhoto);
  reports
    .command('resolve')
    .description('mark a report as handled')
    .argument('<id>', ID_DESCRIPTION, parseId)
    .option('--note <text>', 'what was decided, for the log')
    .action((reportId, { note }) => resolveReport(reportId, note));
}

async function printReports(includesResolved: boolean): Promise<void> {
  const reports = await runWithDatabase(({ db }) => {
    const query = db.selectFrom('reports').selectAll().orderBy('createdAt');
    return (includesResolved ? query : query.where('resolvedAt', 'is', null)).execute();
  });
  const rows = reports.map((report) => ({
    Id: report.id,
    Time: report.createdAt.toISOString(),
    Status: report.resolvedAt ? 'resolved' : 'open',
    Reason: report.reason,
    Subject: `${report.subjectKind} ${report.subjectId}`,
    Text: truncate(report.text, { length: PREVIEW_LENGTH }),
  }));
  console.log(formatTable(rows, 'There are no reports to list.'));
}

async function printReport(reportId: string): Promise<void> {
  const report = await runWithDatabase(({ db }) =>
    db
      .selectFrom('reports')
      .selectAll()
      .select([
        describeAccount('reporterId').as('reporter'),
        describeAccount('reportedUserId').as('author'),
      ])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(() => createMissingReportError(reportId)),
  );
  const valuesByLabel = {
    Time: report.createdAt.toISOString(),
    Resolved: report.resolvedAt?.toISOString() ?? 'no',
    Reporter: report.reporter,
    Reason: report.reason,
    Details: report.details,
    Subject: `${report.subjectKind} ${report.subjectId}`,
    Author: report.author,
    Text: report.text,
    Photo: report.photoUrl ? 'yes, see "reports save-photo"' : 'no',
  };
  for (const [label, value] of Object.entries(valuesByLabel))
    console.log(`${label}: ${toPlainLine(value)}`);
}

/** The account's id, then the address at which the operator can reach it, then its name. */
function describeAccount(column: 'reporterId' | 'reportedUserId'): RawBuilder<string> {
  return sql`coalesce(
    (
      select concat_ws(' ', users.id, coalesce(email, phone), display_name)
      from users where users.id = ${sql.ref(column)}
    ),
    'a deleted account'
  )`;
}

async function savePhoto(reportId: string, filePath: string): Promise<void> {
  await runWithServices(async (ctx) => {
    const photo = await ctx.db
      .selectFrom('reports')
      .innerJoin('photos', 'photos.url', 'reports.photoUrl')
      .select('photos.id')
      .where('reports.id', '=', reportId)
      .executeTakeFirstOrThrow(() => new Error(`No report with a photo has the id ${reportId}`));
    const bytes = await ctx.services.photos.readFile(getPhotoFileName(photo.id, 'full'));
    await logAdminAction(ctx, { command: 'reports save-photo', subject: reportId });
    await writeFile(filePath, bytes, { flag: 'wx' });
  });
  console.log(`Saved: ${filePath}`);
}

async function resolveReport(reportId: string, note: string | undefined): Promise<void> {
  await runWithDatabase(async (ctx) => {
    await ctx.db
      .updateTable('reports')
      .set({ resolvedAt: ctx.now })
      .where('id', '=', reportId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createMissingReportError(reportId));
    await logAdminAction(ctx, { command: 'reports resolve', subject: reportId, detail: note });
  });
  console.log(`Resolved: ${reportId}`);
}

function createMissingReportError(reportId: string): Error {
  return new Error(`No report has the id ${reportId}. See "reports list".`);
}
