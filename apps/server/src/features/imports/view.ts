import { ApiError } from '@turnout/domain/api/errors.ts';
import { type Page } from '@turnout/domain/api/page.ts';
import type {
  ActivityImport,
  ImportDetail,
  ImportResult,
} from '@turnout/domain/imports/activity-import.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
} from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import type { ImportRow } from './lease.ts';

type UploadedRow = ImportRow & Pick<ActivityImport, 'status'>;

function selectOwnImports(
  ctx: ReadContext,
): SelectQueryBuilder<DB, 'activityImports', UploadedRow> {
  return ctx.db
    .selectFrom('activityImports')
    .selectAll()
    .where('userId', '=', ctx.userId)
    .where('status', '!=', 'uploading')
    .$narrowType<Pick<ActivityImport, 'status'>>();
}

function toImportView(row: UploadedRow): ActivityImport {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listImports(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<Page<ActivityImport>> {
  let query = selectOwnImports(ctx)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where(
      compareRow(['createdAt', 'id'], '<', decodeCursor(cursor, timeAndIdCursorSchema)),
    );
  }
  const rows = await query.execute();
  return toPage(rows.map(toImportView), ({ createdAt, id }) => [createdAt, id]);
}

export async function loadImportDetail(ctx: ReadContext, importId: string): Promise<ImportDetail> {
  const row = await selectOwnImports(ctx)
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found', "This import isn't available"));
  const results = row.status === 'running' ? [] : await listResults(ctx, importId);
  return { ...toImportView(row), results };
}

async function listResults(ctx: ReadContext, importId: string): Promise<ImportResult[]> {
  const rows = await ctx.db
    .selectFrom('importResults')
    .leftJoin('activities', 'activities.id', 'importResults.activityId')
    .select(['name', 'outcome', 'reason', 'activityId'])
    .select(['type', 'startedAt', 'distanceM', 'durationSec'])
    .where('importId', '=', importId)
    .orderBy('seq')
    .execute();
  return rows.map(({ type, startedAt, distanceM, durationSec, ...result }) => {
    if (!type || !startedAt || distanceM === null || durationSec === null) {
      return { ...result, activity: null };
    }
    return {
      ...result,
      activity: { type, startedAt: startedAt.toISOString(), distanceM, durationSec },
    };
  });
}
