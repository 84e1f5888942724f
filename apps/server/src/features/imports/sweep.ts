import { subDays } from 'date-fns/subDays';
import { difference } from 'es-toolkit';
import type { SystemContext } from '../../core/context.ts';
import { deleteUpload, listUploadIds } from './upload-files.ts';

const RESULT_RETENTION_DAYS = 30;
const MAX_UPLOAD_DAYS = 1;

/** Deletes old results and uploads that no import needs, and wakes the runners for the rest. */
export async function sweepImports(ctx: SystemContext): Promise<void> {
  await ctx.db
    .deleteFrom('activityImports')
    .where('status', 'in', ['done', 'failed'])
    .where('createdAt', '<', subDays(ctx.now, RESULT_RETENTION_DAYS))
    .execute();
  await ctx.db
    .deleteFrom('activityImports')
    .where('status', '=', 'uploading')
    .where('createdAt', '<', subDays(ctx.now, MAX_UPLOAD_DAYS))
    .execute();

  // The files are listed first, so that the query sees the row of every listed file.
  const uploadIds = await listUploadIds(ctx.services);
  const unfinishedImports = await ctx.db
    .selectFrom('activityImports')
    .select('id')
    .where('status', 'in', ['uploading', 'running'])
    .execute();
  const unfinishedIds = unfinishedImports.map(({ id }) => id);
  if (unfinishedIds.length > 0) ctx.services.bus.publish('import-queued', unfinishedIds);
  for (const id of difference(uploadIds, unfinishedIds)) await deleteUpload(ctx.services, id);
}
