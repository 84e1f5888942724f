import { ApiError } from '@turnout/domain/api/errors.ts';
import type { EventFields, SeriesScope } from '@turnout/domain/events/event-input.ts';
import { formatPeopleCount, formatQuantity } from '@turnout/domain/units/count.ts';
import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { applyRegistrationState } from './apply-registration.ts';
import { refreshEvents, storeEvent, updateCachedEvent } from './cache.ts';

interface EventPayload {
  eventId: string;
  /** Names the event in the list of unsent changes. */
  title: string;
}

/** The outbox subject of the changes that build one event, which must stay in order. */
export function getEventSubject({ eventId }: { eventId: string }): string {
  return `event:${eventId}`;
}

export const setRegistrationCommand: Command<EventPayload & { isJoined: boolean }> = {
  type: 'events.set-registration',
  describe: ({ title, isJoined }) => `${isJoined ? 'Join' : 'Leave'} ${title}`,
  getSubject: ({ eventId }) => `registration:${eventId}`,
  // An unsent Leave followed by Join becomes one Join, so the user keeps their spot.
  isCollapsible: true,
  async send({ api, queryClient, session }, { eventId, isJoined }) {
    const input = { params: { id: eventId } };
    const request = isJoined ? api.joinEvent(input) : api.leaveEvent(input);
    const state = await request.catch((error: unknown) => {
      // The cached event offered this change, so a refusal means that it is stale.
      if (error instanceof ApiError) void refreshEvents(session, [eventId]);
      throw error;
    });
    updateCachedEvent(queryClient, eventId, (event) =>
      applyRegistrationState(event, state, session.meStore.getState()),
    );
    void invalidateEndpoints(queryClient, [
      'getEvent',
      'listAttendees',
      'listMyEvents',
      'listReminders',
    ]);
  },
};

export interface CreateEventPayload {
  eventId: string;
  fields: EventFields;
}

export const createEventCommand: Command<CreateEventPayload> = {
  type: 'events.create',
  describe: ({ fields }) => `Create ${fields.title}`,
  getSubject: getEventSubject,
  createsSubject: true,
  async send({ api, queryClient }, { eventId, fields }) {
    const event = await api.createEvent({ params: { id: eventId }, body: fields });
    await storeEvent(queryClient, event);
  },
};

export const updateEventCommand: Command<
  EventPayload & { changes: Partial<EventFields>; scope: SeriesScope }
> = {
  type: 'events.update',
  describe: ({ title }) => `Edit ${title}`,
  getSubject: getEventSubject,
  async send({ api, queryClient }, { eventId, changes, scope }) {
    const event = await api.updateEvent({ params: { id: eventId }, body: { ...changes, scope } });
    await storeEvent(queryClient, event);
  },
};

export const publishEventCommand: Command<EventPayload> = {
  type: 'events.publish',
  describe: ({ title }) => `Publish ${title}`,
  getSubject: getEventSubject,
  async send({ api, queryClient }, { eventId }) {
    const event = await api.publishEvent({ params: { id: eventId } });
    await storeEvent(queryClient, event);
  },
};

export const cancelEventCommand: Command<EventPayload & { scope: SeriesScope }> = {
  type: 'events.cancel',
  describe: ({ title }) => `Cancel ${title}`,
  // A subject of its own, so that a refused edit cannot hold up a cancellation.
  getSubject: ({ eventId }) => `cancellation:${eventId}`,
  async send({ api, queryClient }, { eventId, scope }) {
    const event = await api.cancelEvent({ params: { id: eventId }, body: { scope } });
    await storeEvent(queryClient, event);
  },
};

export const extendSeriesCommand: Command<EventPayload & { count: number }> = {
  type: 'events.extend-series',
  describe: ({ title, count }) => `Add ${formatQuantity(count, 'date')} to ${title}`,
  getSubject: ({ eventId }) => `extension:${eventId}`,
  // The new dates copy the last one, which an earlier edit may change.
  getDependencies: (payload) => [getEventSubject(payload)],
  async send({ api, queryClient }, { eventId, count }) {
    const event = await api.extendSeries({ params: { id: eventId }, body: { count } });
    await storeEvent(queryClient, event);
  },
};

export const deleteDraftCommand: Command<EventPayload> = {
  type: 'events.delete-draft',
  describe: ({ title }) => `Delete the draft of ${title}`,
  getSubject: getEventSubject,
  async send({ api, queryClient }, { eventId }) {
    await api.deleteDraftEvent({ params: { id: eventId } });
    await invalidateEndpoints(queryClient, ['listMyEvents', 'listHostedEvents']);
  },
};

export const inviteCommand: Command<EventPayload & { userIds: string[]; scope: SeriesScope }> = {
  type: 'events.invite',
  describe: ({ title, userIds }) => `Invite ${formatPeopleCount(userIds.length)} to ${title}`,
  // A subject of its own, so that a refused invitation cannot hold up publishing.
  getSubject: ({ eventId }) => `invitations:${eventId}`,
  getDependencies: (payload) => [getEventSubject(payload)],
  async send({ api, queryClient }, { eventId, userIds, scope }) {
    await api.inviteConnections({ params: { id: eventId }, body: { userIds, scope } });
    void invalidateEndpoints(queryClient, ['listRegistrants']);
  },
};

export const eventCommands: Command[] = [
  setRegistrationCommand,
  createEventCommand,
  updateEventCommand,
  publishEventCommand,
  cancelEventCommand,
  extendSeriesCommand,
  deleteDraftCommand,
  inviteCommand,
];
