import { contract } from '@turnout/domain/api/contract.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { createActivity, deleteActivity, updateActivity } from './edit.ts';
import { listPersonalBests } from './personal-bests.ts';
import { previewSharedActivity } from './sharing.ts';
import { loadRoute, toFilteredRoute } from './stored-route.ts';
import { trimActivity } from './trim.ts';
import { getOwnActivity, listActivities } from './view.ts';

export const activityRoutes: Route[] = [
  defineRoute(contract.listActivities, (ctx, { query }) => listActivities(ctx, query.cursor)),
  defineRoute(contract.getActivity, async (ctx, { params }) => {
    const activity = await getOwnActivity(ctx, params.id);
    return { ...activity, route: toFilteredRoute(await loadRoute(ctx, activity.id)) };
  }),
  defineWriteRoute(contract.createActivity, {
    apply: (ctx, { params, body }) => createActivity(ctx, params.id, body),
    respond: (ctx, { params }) => getOwnActivity(ctx, params.id),
  }),
  defineWriteRoute(contract.updateActivity, {
    apply: (ctx, { params, body }) => updateActivity(ctx, params.id, body),
    respond: (ctx, { params }) => getOwnActivity(ctx, params.id),
  }),
  defineWriteRoute(contract.trimActivity, {
    apply: (ctx, { params, body }) => trimActivity(ctx, params.id, body),
    respond: (ctx, { params }) => getOwnActivity(ctx, params.id),
  }),
  defineRoute(contract.listPersonalBests, listPersonalBests),
  defineWriteRoute(contract.deleteActivity, {
    apply: (ctx, { params }) => deleteActivity(ctx, params.id),
    respond: () => ({}),
  }),
  // A preview stores the privacy zones that it uses, so that the post is cut in the same places.
  defineRoute(contract.previewSharedActivity, (ctx, { params }) =>
    runInTransaction(ctx, (writeCtx) => previewSharedActivity(writeCtx, params.id)),
  ),
];
