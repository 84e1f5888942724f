import { contract } from '@turnout/domain/api/contract.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { loadEventPace } from './view.ts';

export const paceRoutes: Route[] = [
  defineRoute(contract.getEventPace, (ctx, { params }) => loadEventPace(ctx, params.id)),
];
