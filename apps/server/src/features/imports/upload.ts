import type { ReadContext } from '../../core/context.ts';
import { consumeRateLimit, toNetworkKey, type RateLimit } from '../../core/rate-limit.ts';
import { deleteUpload, writeUpload } from './upload-files.ts';

const BYTES_PER_MB = 1024 ** 2;
/** The volume is counted in steps of this size, so a small file costs no query. */
const METER_STEP_MB = 10;

const ACCOUNT_IMPORT_LIMIT: RateLimit = {
  name: 'imports-by-account',
  label: 'imports',
  maxCount: 200,
  window: { hours: 1 },
  advice: 'Put your files in one ZIP archive, and try again later.',
};

const NETWORK_IMPORT_LIMIT: RateLimit = {
  name: 'imports-by-network',
  label: 'imports from this network',
  maxCount: 3000,
  window: { hours: 1 },
};

const ACCOUNT_VOLUME_LIMIT: RateLimit = {
  name: 'import-megabytes-by-account',
  label: 'megabytes imported',
  maxCount: 10_000,
  window: { days: 1 },
};

interface IncomingUpload {
  fileName?: string;
  chunks: AsyncIterable<Uint8Array>;
  ipAddress: string;
}

/** Stores the upload, queues its import and returns the import's id. */
export async function startImport(
  ctx: ReadContext,
  { fileName = 'Uploaded file', chunks, ipAddress }: IncomingUpload,
): Promise<string> {
  await consumeRateLimit(ctx, ACCOUNT_IMPORT_LIMIT, ctx.userId);
  await consumeRateLimit(ctx, NETWORK_IMPORT_LIMIT, toNetworkKey(ipAddress));
  // The row precedes the file, because the sweep deletes any file that has no unfinished row.
  const { id } = await ctx.db
    .insertInto('activityImports')
    .values({ userId: ctx.userId, fileName, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await writeUpload(ctx.services, id, meterChunks(ctx, chunks));
  } catch (error) {
    await ctx.db.deleteFrom('activityImports').where('id', '=', id).execute();
    await deleteUpload(ctx.services, id);
    throw error;
  }
  await ctx.db
    .updateTable('activityImports')
    .set({ status: 'running' })
    .where('id', '=', id)
    .execute();
  ctx.services.bus.publish('import-queued', [id]);
  return id;
}

async function* meterChunks(
  ctx: ReadContext,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let unmeteredBytes = 0;
  for await (const chunk of chunks) {
    unmeteredBytes += chunk.length;
    if (unmeteredBytes >= METER_STEP_MB * BYTES_PER_MB) {
      unmeteredBytes -= METER_STEP_MB * BYTES_PER_MB;
      await consumeRateLimit(ctx, ACCOUNT_VOLUME_LIMIT, ctx.userId, METER_STEP_MB);
    }
    yield chunk;
  }
}
