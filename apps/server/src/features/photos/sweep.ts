import { PHOTO_SIZES } from '@turnout/domain/photos/photo.ts';
import { addHours } from 'date-fns/addHours';
import { isPhotoAttached } from '../../access/photos.ts';
import type { SystemContext, SystemWriteContext } from '../../core/context.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { getPhotoFileName } from './file-name.ts';

const CHECK_INTERVAL_HOURS = 24;
const BATCH_SIZE = 200;

export function getNextCheckTime(ctx: SystemContext): Date {
  return addHours(ctx.now, CHECK_INTERVAL_HOURS);
}

/**
 * Deletes the photos of deleted accounts, and those that are due a check and attached to nothing.
 * Every photo is checked daily, so code that detaches one has nothing to report.
 */
export async function deleteUnusedPhotos(ctx: SystemContext): Promise<void> {
  let checkedCount: number;
  do {
    checkedCount = await runInTransaction(ctx, sweepBatch);
  } while (checkedCount === BATCH_SIZE);
}

async function sweepBatch(ctx: SystemWriteContext): Promise<number> {
  const duePhotos = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb('checkAt', '<=', ctx.now).or('ownerId', 'is', null))
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const dueIds = duePhotos.map((photo) => photo.id);
  if (dueIds.length === 0) return 0;

  // A separate statement, so that it sees every attachment committed before the locks were taken.
  const deletedPhotos = await ctx.db
    .deleteFrom('photos')
    .where(isAnyOf('id', dueIds))
    .where((eb) => eb('ownerId', 'is', null).or(eb.not(isPhotoAttached())))
    .returning('id')
    .execute();
  await ctx.db
    .updateTable('photos')
    .set({ checkAt: getNextCheckTime(ctx) })
    .where(isAnyOf('id', dueIds))
    .execute();

  // Before the commit, so that a failure leaves the rows for the next sweep.
  for (const { id } of deletedPhotos) {
    await Promise.all(
      PHOTO_SIZES.map((size) => ctx.services.photos.deleteFile(getPhotoFileName(id, size))),
    );
  }
  return dueIds.length;
}
