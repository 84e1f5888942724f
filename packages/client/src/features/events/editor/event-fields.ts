import { eventFieldsSchema, type EventFields } from '@turnout/domain/events/event-input.ts';
import { getEndTime, getStartTime } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { toLocalDateTime } from '@turnout/domain/time/local-time.ts';
import { pick } from 'es-toolkit/object/pick';

/** The editable fields of `event`, with its times as wall-clock times. */
export function toEventFields(event: EventView): EventFields {
  return {
    ...pick(event, eventFieldsSchema.keyof().options),
    startAt: toLocalDateTime(getStartTime(event)),
    endAt: toLocalDateTime(getEndTime(event)),
  };
}
