import { eventFieldsSchema, type EventFields } from '@turnout/domain/events/event-input.ts';
import { getEndTime, getStartTime } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { toLocalDateTime } from '@turnout/domain/time/local-time.ts';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** The editable fields of `event`, with its times as wall-clock times. */
export function toEventFields(event: EventView): EventFields {
  return {
    ...pick(event, eventFieldsSchema.keyof().options),
    startAt: toLocalDateTime(getStartTime(event)),
    endAt: toLocalDateTime(getEndTime(event)),
  };
}

/** An edit sends only these, so it cannot undo what another device changed meanwhile. */
export function getChangedFields(before: EventFields, after: EventFields): Partial<EventFields> {
  return pickBy(after, (value, name) => !isEqual(value, before[name]));
}
