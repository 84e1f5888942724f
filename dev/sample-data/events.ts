import { TZDate } from '@date-fns/tz';
import type { ApiClient } from '@turnout/domain/api/client.ts';
import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { nextDay } from 'date-fns/nextDay';
import { parse } from 'date-fns/parse';
import type { SampleUsers } from './accounts.ts';
import { findOwnedCommunityId } from './communities.ts';
import { DRAFT_EVENT, EVENTS, WEEKDAYS, type SampleEvent } from './fixtures/events.ts';
import { createSampleId } from './sample-id.ts';

const TIME_ZONE = 'Europe/London';

/** Gives each sample event a date in the seven days after `now`. Earlier dates become history. */
export async function loadSampleEvents(users: SampleUsers, now: Date): Promise<void> {
  await Promise.all(EVENTS.map((sample) => loadPublishedEvent(users, sample, now)));
  await loadDraftEvent(users, DRAFT_EVENT, now);
}

async function loadPublishedEvent(
  users: SampleUsers,
  sample: SampleEvent,
  now: Date,
): Promise<void> {
  const host = users[sample.host];
  if (sample.recurrence && (await hasUpcomingDate(host.api, sample.title, now))) return;

  const body = {
    ...toEventFields(sample, now),
    communityId: findOwnedCommunityId(users, sample.host),
  };
  const params = { id: createSampleId(host.id, `event ${sample.title} ${body.startAt}`) };
  const event = await host.api.createEvent({ params, body });
  if (event.status !== 'draft') return;

  await host.api.publishEvent({ params });
  for (const username of sample.joiners) await users[username].api.joinEvent({ params });
  for (const username of sample.leavers ?? []) await users[username].api.leaveEvent({ params });
}

/** There is one draft, whose date moves forward, so that stale drafts do not accumulate. */
async function loadDraftEvent(users: SampleUsers, sample: SampleEvent, now: Date): Promise<void> {
  const host = users[sample.host];
  const body = toEventFields(sample, now);
  const params = { id: createSampleId(host.id, `draft ${sample.title}`) };
  const event = await host.api.createEvent({ params, body });
  if (event.status === 'draft' && !isAfter(event.startAt, now)) {
    await host.api.updateEvent({ params, body: { startAt: body.startAt, endAt: body.endAt } });
  }
}

async function hasUpcomingDate(hostApi: ApiClient, title: string, now: Date): Promise<boolean> {
  const { items } = await hostApi.listMyEvents({ query: { list: 'upcoming' } });
  return items.some((event) => event.title === title && isAfter(event.startAt, now));
}

function toEventFields(sample: SampleEvent, now: Date): EventFields {
  const { title, description, activity, level, capacity, recurrence, place } = sample;
  const { weekday, time, durationMinutes } = sample.slot;
  const date = nextDay(new TZDate(now, TIME_ZONE), WEEKDAYS[weekday]);
  const startAt = parse(time, 'HH:mm', date);
  return {
    ...sample.pace,
    ...sample.fairTurns,
    title,
    description,
    activity,
    level,
    capacity,
    recurrence,
    startAt: startAt.toISOString(),
    endAt: addMinutes(startAt, durationMinutes).toISOString(),
    lat: place.lat,
    lon: place.lon,
    placeLabel: place.label,
    visibility: 'public',
  };
}
