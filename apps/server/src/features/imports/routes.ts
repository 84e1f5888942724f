import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { startImport } from './upload.ts';
import { loadImportDetail, listImports } from './view.ts';

export const importRoutes: Route[] = [
  defineRoute(contract.createActivityImport, async (ctx, { query, body, ipAddress }) =>
    loadImportDetail(ctx, await startImport(ctx, { ...query, chunks: body, ipAddress })),
  ),
  defineRoute(contract.listActivityImports, (ctx, { query }) => listImports(ctx, query.cursor)),
  defineRoute(contract.getActivityImport, (ctx, { params }) => loadImportDetail(ctx, params.id)),
];
