import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

/** A public run in Leeds that starts in two days and lasts an hour, unless `fields` differ. */
export function buildEventFields(fields = {}) {
  const startAt = fields.startAt ?? startOfHour(addDays(new Date(), 2)).toISOString();
  return {
    title: 'Park run',
    activity: 'run',
    level: 'all',
    description: 'An easy loop.',
    startAt,
    endAt: addHours(startAt, 1).toISOString(),
    lat: 53.81,
    lon: -1.56,
    placeLabel: 'Woodhouse Moor, Leeds, United Kingdom',
    capacity: 10,
    visibility: 'public',
    ...fields,
  };
}

export function createDraftEvent(host, fields = {}) {
  return host.api.createEvent({ params: { id: randomUUID() }, body: buildEventFields(fields) });
}

export async function createPublishedEvent(host, fields = {}) {
  const { id } = await createDraftEvent(host, fields);
  return host.api.publishEvent({ params: { id } });
}

/** Joins one user after another, so the queue order is the order of `users`. */
export async function joinInOrder(event, users) {
  for (const user of users) await user.api.joinEvent({ params: { id: event.id } });
}
