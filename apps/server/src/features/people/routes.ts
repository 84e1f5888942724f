import { contract, type ResponseOf } from '@turnout/domain/api/contract.ts';
import type { ReadContext } from '../../core/context.ts';
import { defineRoute, defineWriteRoute, type Route } from '../../http/route.ts';
import { loadProfileStats } from '../achievements/view.ts';
import { addConnection, removeConnection } from './connections.ts';
import { listConnectionRequests, listConnections, listPlannedEvents } from './lists.ts';
import { listSuggestions } from './suggestions.ts';
import { findPerson, loadPerson, loadProfile } from './view.ts';

export const peopleRoutes: Route[] = [
  defineRoute(contract.listPeople, (ctx, { query }) => listSuggestions(ctx, query)),
  defineRoute(contract.getPerson, (ctx, { params }) => loadProfile(ctx, params.userId)),
  defineRoute(contract.getPersonStats, async (ctx, { params }) => {
    const person = await loadPerson(ctx, params.userId);
    return loadProfileStats(ctx, person.id);
  }),
  defineRoute(contract.listPersonEvents, (ctx, { params, query }) =>
    listPlannedEvents(ctx, params.userId, query.cursor),
  ),
  defineRoute(contract.listConnections, (ctx, { query }) => listConnections(ctx, query)),
  defineRoute(contract.listConnectionRequests, (ctx, { query }) =>
    listConnectionRequests(ctx, query.cursor),
  ),
  defineWriteRoute(contract.addConnection, {
    apply: (ctx, { params }) => addConnection(ctx, params.userId),
    respond: (ctx, { params }) => loadConnectionState(ctx, params.userId),
  }),
  defineWriteRoute(contract.removeConnection, {
    apply: (ctx, { params }) => removeConnection(ctx, params.userId),
    respond: (ctx, { params }) => loadConnectionState(ctx, params.userId),
  }),
];

async function loadConnectionState(
  ctx: ReadContext,
  peerId: string,
): Promise<ResponseOf<'addConnection'>> {
  return { status: (await findPerson(ctx, peerId))?.connectionStatus ?? 'none' };
}
