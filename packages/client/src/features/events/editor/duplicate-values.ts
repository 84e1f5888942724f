import type { EventView } from '@turnout/domain/events/event.ts';
import { getPlannedCapacity } from '@turnout/domain/events/spots.ts';
import { toLocalDateTime } from '@turnout/domain/time/local-time.ts';
import { millisecondsInWeek } from 'date-fns/constants';
import { toEventFields } from './event-fields.ts';
import { computeMovedEnd, toFormValues, type EventFormValues } from './form-values.ts';

/** A single event like `original`, at the next future occurrence of its weekday and time. */
export function createDuplicateValues(original: EventView, now: Date): EventFormValues {
  const values = toFormValues({
    ...toEventFields(original),
    capacity: getPlannedCapacity(original),
    recurrence: null,
  });
  const startMs = Date.parse(original.startAt);
  const weekCount = Math.max(1, Math.ceil((now.getTime() - startMs) / millisecondsInWeek));
  // Keeping the original's offset keeps its wall-clock time across a clock change.
  const startAt = toLocalDateTime({
    instant: new Date(startMs + weekCount * millisecondsInWeek),
    offsetMinutes: original.startOffsetMinutes,
  });
  return { ...values, startAt, endAt: computeMovedEnd(values, startAt) };
}
