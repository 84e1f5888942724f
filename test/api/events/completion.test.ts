import { addHours } from 'date-fns/addHours';
import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);
const user = await createUser(server);

/** Starts in one hour and ends in two. */
async function createImminentEvent() {
  const startAt = addHours(server.clock.getNow(), 1).toISOString();
  const { id } = await createPublishedEvent(host, { startAt });
  return { params: { id } };
}

test('an event completes one hour after its end, and no sooner', async () => {
  const request = await createImminentEvent();

  await server.advanceClock({ hours: 2, minutes: 58 });
  expect(await host.api.getEvent(request)).toMatchObject({ status: 'published' });

  await server.advanceClock({ minutes: 2 });
  expect(await host.api.getEvent(request)).toMatchObject({ status: 'completed' });
});

test('a cancelled event never completes', async () => {
  const request = await createImminentEvent();
  await host.api.cancelEvent(request);

  await server.advanceClock({ hours: 4 });

  expect(await host.api.getEvent(request)).toMatchObject({ status: 'cancelled' });
});

test('a latecomer can join an event that has started', async () => {
  const request = await createImminentEvent();

  await server.advanceClock({ minutes: 90 });

  expect(await user.api.joinEvent(request)).toMatchObject({ status: 'going' });
});

test('an event that has ended cannot be joined', async () => {
  const request = await createImminentEvent();

  await server.advanceClock({ hours: 2 });

  await expect(user.api.joinEvent(request)).rejects.toThrow('This event has ended');
});

test('an ended event moves from my upcoming events to my past events', async () => {
  const attendee = await createUser(server);
  const request = await createImminentEvent();
  await attendee.api.joinEvent(request);
  const listEvents = async (list) => (await attendee.api.listMyEvents({ query: { list } })).items;
  expect(await listEvents('upcoming')).toMatchObject([request.params]);

  await server.advanceClock({ hours: 2 });

  expect(await listEvents('upcoming')).toEqual([]);
  expect(await listEvents('past')).toMatchObject([request.params]);
});
