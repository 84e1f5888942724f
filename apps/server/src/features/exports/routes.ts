import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, defineStreamRoute, type Route } from '../../http/route.ts';
import { getOwnActivity } from '../activities/view.ts';
import { streamDataArchive } from './archive.ts';
import { loadGpx } from './gpx.ts';

export const exportRoutes: Route[] = [
  defineRoute(contract.exportActivity, async (ctx, { params }) =>
    loadGpx(ctx, await getOwnActivity(ctx, params.id)),
  ),
  defineStreamRoute(contract.exportMyData, streamDataArchive),
];
