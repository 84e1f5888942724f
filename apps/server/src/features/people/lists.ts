import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { type Page } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { Person } from '@turnout/domain/people/person.ts';
import { instantSchema } from '@turnout/domain/time/instant.ts';
import { profileFieldsSchema } from '@turnout/domain/users/user.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectVisibleEvents } from '../../access/events.ts';
import { selectConnectedIds } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/paging.ts';
import { loadEventPage } from '../events/lists.ts';
import { toWordPatterns } from '../users/match-profile.ts';
import { hasNameLike } from './matching.ts';
import { loadPerson, selectOpenRequests, selectPeople } from './view.ts';

const connectionCursorSchema = z.tuple([profileFieldsSchema.shape.displayName, idSchema]);
const requestCursorSchema = z.tuple([z.boolean(), instantSchema, idSchema]);

export async function listConnections(
  ctx: ReadContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Person>> {
  const sortName = sql`lower(unaccent(users.display_name))`;
  let query = selectPeople(ctx)
    .where('users.id', 'in', selectConnectedIds(ctx.userId))
    .$if(Boolean(q), (connections) =>
      connections
        .leftJoin('matchProfiles', 'matchProfiles.userId', 'users.id')
        .where(hasNameLike(toWordPatterns(q))),
    )
    .orderBy(sortName)
    .orderBy('users.id')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const [name, id] = decodeCursor(cursor, connectionCursorSchema);
    query = query.where(sql<boolean>`(${sortName}, users.id) > (lower(unaccent(${name})), ${id})`);
  }
  return toPage(await query.execute(), (person) => [person.displayName, person.id]);
}

export async function listConnectionRequests(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<ResponseOf<'listConnectionRequests'>> {
  const requests = selectOpenRequests(ctx.userId).as('requests');
  const isReceived = sql<boolean>`(requests.status = 'received')`;
  let query = selectPeople(ctx)
    .innerJoin(requests, 'requests.userId', 'users.id')
    .select([isReceived.as('isReceived'), 'requests.createdAt'])
    .orderBy('isReceived', 'desc')
    .orderBy('requests.createdAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const position = sql.join(decodeCursor(cursor, requestCursorSchema));
    query = query.where(
      sql<boolean>`(${isReceived}, requests.created_at, users.id) < (${position})`,
    );
  }
  const { receivedCount } = await ctx.db
    .selectFrom(requests)
    .select((eb) => eb.fn.countAll<number>().as('receivedCount'))
    .where(isReceived)
    .executeTakeFirstOrThrow();
  const page = toPage(await query.execute(), (row) => [row.isReceived, row.createdAt, row.id]);
  return { ...page, receivedCount };
}

/** A list of someone's plans says where they will be and when, so only connections get it. */
export async function listPlannedEvents(
  ctx: ReadContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  const { connectionStatus } = await loadPerson(ctx, userId);
  if (connectionStatus !== 'connected' && userId !== ctx.userId) {
    throw new ApiError('forbidden', 'Only connections can see where someone is going');
  }
  const joinedIds = ctx.db
    .selectFrom('registrations')
    .select('eventId')
    .where('userId', '=', userId)
    .where('status', '=', 'going');
  const events = selectVisibleEvents(ctx)
    .where('id', 'in', joinedIds)
    .where('status', '=', 'published')
    .where('endAt', '>', ctx.now);
  return loadEventPage(ctx, events, { cursor, order: 'asc' });
}
