import { contract } from '@turnout/domain/api/contract.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { ReadContext } from '../../core/context.ts';
import { toSinglePage } from '../../core/paging.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { listAttendees } from './attendees.ts';
import { createDraft, deleteDraft } from './drafts.ts';
import { editEvent } from './edit.ts';
import { extendSeries } from './extension.ts';
import { cancelEvent, publishEvent } from './lifecycle.ts';
import { listEventDates, listMyEvents } from './lists.ts';
import { listTimeZones } from './time-zones.ts';
import { loadEventView } from './view.ts';

function respondWithEvent(
  ctx: ReadContext,
  { params }: { params: { id: string } },
): Promise<EventView> {
  return loadEventView(ctx, params.id);
}

export const eventRoutes: Route[] = [
  defineRoute(contract.getEvent, respondWithEvent),
  defineRoute(contract.listEventDates, (ctx, { params }) => listEventDates(ctx, params.id)),
  defineRoute(contract.listMyEvents, (ctx, { query }) =>
    listMyEvents(ctx, query.list, query.cursor),
  ),
  defineRoute(contract.listAttendees, (ctx, { params, query }) =>
    listAttendees(ctx, params.id, query.cursor),
  ),
  defineRoute(contract.listTimeZones, () => toSinglePage(listTimeZones())),
  defineWriteRoute(contract.createEvent, {
    apply: (ctx, { params, body }) => createDraft(ctx, params.id, body),
    respond: respondWithEvent,
  }),
  defineWriteRoute(contract.updateEvent, {
    apply: (ctx, { params, body: { scope, ...changes } }) =>
      editEvent(ctx, params.id, changes, scope),
    respond: respondWithEvent,
  }),
  defineWriteRoute(contract.publishEvent, {
    apply: (ctx, { params }) => publishEvent(ctx, params.id),
    respond: respondWithEvent,
  }),
  defineWriteRoute(contract.extendSeries, {
    apply: (ctx, { params, body }) => extendSeries(ctx, params.id, body.count),
    respond: respondWithEvent,
  }),
  defineWriteRoute(contract.cancelEvent, {
    apply: (ctx, { params, body }) => cancelEvent(ctx, params.id, body.scope),
    respond: respondWithEvent,
  }),
  defineWriteRoute(contract.deleteDraftEvent, {
    apply: (ctx, { params }) => deleteDraft(ctx, params.id),
    respond: () => ({}),
  }),
];
