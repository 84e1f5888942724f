import { PassThrough, Readable } from 'node:stream';
import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import yazl from 'yazl';
import type { ReadContext } from '../../core/context.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { exportedActivitySchema } from '../activities/gpx-extension.ts';
import { getPhotoFileName } from '../photos/file-name.ts';
import { loadMe } from '../users/view.ts';
import { formatGpx, loadGpx } from './gpx.ts';
import { createRecordQueries } from './records.ts';

const EXPORT_LIMIT: RateLimit = {
  name: 'data-exports',
  label: 'downloads of your data',
  maxCount: 10,
  window: { hours: 1 },
};

/** Each file is loaded only when the client has received the one before it. */
export async function streamDataArchive(ctx: ReadContext): Promise<Readable> {
  await consumeRateLimit(ctx, EXPORT_LIMIT, ctx.userId);
  const activities = await listAllActivities(ctx);
  const idsWithRoute = await loadIdsWithRoute(ctx);
  const photos = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ctx.userId)
    .where('isStored', '=', true)
    .execute();

  const zip = new yazl.ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  // Destroying the response keeps a client from taking a partial archive for a whole one.
  zip.on('error', (error: Error) => output.destroy(error));

  function addFile(name: string, loadBytes: () => Promise<Uint8Array>): void {
    const options = { mtime: ctx.now, compress: !name.endsWith('.jpg') };
    zip.addReadStreamLazy(name, options, (onReady) => {
      loadBytes().then(
        (bytes) => onReady(null, Readable.from([bytes])),
        (error: unknown) => zip.emit('error', error),
      );
    });
  }

  function addJson(name: string, loadValue: () => Promise<unknown>): void {
    addFile(`${name}.json`, async () => Buffer.from(JSON.stringify(await loadValue(), null, 2)));
  }

  addJson('profile', () => loadMe(ctx, ctx.userId));
  for (const [name, query] of Object.entries(createRecordQueries(ctx))) {
    addJson(name, () => query.execute());
  }
  addJson('activities', () => Promise.resolve(activities));
  for (const activity of activities) {
    const { id, type, startedAt } = activity;
    addFile(`activities/${startedAt.slice(0, 10)}-${type}-${id}.gpx`, async () =>
      idsWithRoute.has(id) ? loadGpx(ctx, activity) : formatGpx(activity, []),
    );
  }
  for (const { id } of photos) {
    addFile(`photos/${id}.jpg`, () => ctx.services.photos.readFile(getPhotoFileName(id, 'full')));
  }
  zip.end();
  return output;
}

async function listAllActivities(ctx: ReadContext): Promise<Omit<ActivityView, 'outline'>[]> {
  const rows = await ctx.db
    .selectFrom('activities')
    .select(['id', ...exportedActivitySchema.keyof().options])
    .where('userId', '=', ctx.userId)
    .orderBy('startedAt')
    .execute();
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() }));
}

async function loadIdsWithRoute(ctx: ReadContext): Promise<Set<string>> {
  const rows = await ctx.db
    .selectFrom('activities')
    .innerJoin('activityRoutes', 'activityId', 'id')
    .select('id')
    .where('userId', '=', ctx.userId)
    .execute();
  return new Set(rows.map((row) => row.id));
}
