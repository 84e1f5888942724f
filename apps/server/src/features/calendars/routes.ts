import { contract } from '@turnout/domain/api/contract.ts';
import { definePublicRoute, defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import {
  loadCalendarAddress,
  loadCalendarOwner,
  loadEventCalendarAddress,
  replaceCalendarToken,
  verifyEventSignature,
} from './addresses.ts';
import { listCalendarEntries, loadCalendarEntry } from './entries.ts';
import { renderSingleEvent, renderSubscription } from './render.ts';

export const calendarRoutes: Route[] = [
  defineRoute(contract.getCalendarAddress, loadCalendarAddress),
  defineWriteRoute(contract.replaceCalendarAddress, {
    apply: replaceCalendarToken,
    respond: loadCalendarAddress,
  }),
  definePublicRoute(contract.getCalendar, async (ctx, { params }) => {
    const owner = await loadCalendarOwner(ctx, 'calendarToken', params.token);
    return renderSubscription(ctx, await listCalendarEntries(ctx, owner.id));
  }),
  defineRoute(contract.getEventCalendarAddress, (ctx, { params }) =>
    loadEventCalendarAddress(ctx, params.id),
  ),
  definePublicRoute(contract.getEventCalendar, async (ctx, { params, query }) => {
    await verifyEventSignature(ctx, params.id, query);
    return renderSingleEvent(ctx, await loadCalendarEntry(ctx, query.userId, params.id));
  }),
];
