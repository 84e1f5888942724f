import lookUpTimeZone from '@photostructure/tz-lookup';
import { createFieldError } from '@turnout/domain/api/errors.ts';
import { findOptionConflict, type EventFields } from '@turnout/domain/events/event-input.ts';
import {
  END_BEFORE_START_MESSAGE,
  START_IN_PAST_MESSAGE,
} from '@turnout/domain/events/lifecycle.ts';
import type { Schedule } from '@turnout/domain/events/schedule.ts';
import { findTimeZone, moveToTimeZone, parseTimeInZone } from '@turnout/domain/time/time-zone.ts';
import { pick } from 'es-toolkit';
import { assertNoSlurs } from '../../core/slurs.ts';
import { EVENT_DETAIL_COLUMNS, type EventDetails } from './columns.ts';
import { resolveStatedPace } from './stated-pace.ts';

export type DetailFields = Omit<EventFields, 'recurrence'>;

const PUBLIC_TEXT_FIELDS = ['title', 'description', 'placeLabel'] as const;

/** Turns a host's input into column values: a time zone and two instants. */
export function resolveDetails(fields: DetailFields): EventDetails {
  assertNoSlurs(fields, PUBLIC_TEXT_FIELDS);
  const timeZone = fields.timeZone
    ? parseTimeZone(fields.timeZone)
    : lookUpTimeZone(fields.lat, fields.lon);
  return {
    ...fields,
    ...resolveStatedPace(fields),
    communityId: fields.communityId ?? null,
    signUpLeadHours: fields.signUpLeadHours ?? null,
    drawWindowHours: fields.drawWindowHours ?? null,
    photoUrl: null,
    timeZone,
    startAt: parseTimeInZone(fields.startAt, timeZone),
    endAt: parseTimeInZone(fields.endAt, timeZone),
  };
}

/** Applies `changes`. A time that is not among them keeps its wall-clock value in a new time zone. */
export function mergeDetails(current: EventDetails, changes: Partial<DetailFields>): EventDetails {
  assertNoSlurs(changes, PUBLIC_TEXT_FIELDS);
  const timeZone = chooseTimeZone(current, changes);
  const resolveTime = (field: 'startAt' | 'endAt'): Date => {
    const changedTime = changes[field];
    if (changedTime) return parseTimeInZone(changedTime, timeZone);
    return moveToTimeZone(current[field], current.timeZone, timeZone);
  };
  return {
    ...pick(current, EVENT_DETAIL_COLUMNS),
    ...changes,
    ...resolveStatedPace({ ...current, ...changes }),
    timeZone,
    startAt: resolveTime('startAt'),
    endAt: resolveTime('endAt'),
  };
}

/** A zone that the host chose survives a move within the same geographic time zone. */
function chooseTimeZone(current: EventDetails, changes: Partial<DetailFields>): string {
  if (changes.timeZone) return parseTimeZone(changes.timeZone);
  const newPlaceZone = lookUpTimeZone(changes.lat ?? current.lat, changes.lon ?? current.lon);
  if (changes.timeZone === null) return newPlaceZone;
  return newPlaceZone === lookUpTimeZone(current.lat, current.lon)
    ? current.timeZone
    : newPlaceZone;
}

function parseTimeZone(name: string): string {
  const timeZone = findTimeZone(name);
  if (!timeZone) throw createFieldError('timeZone', 'Choose a time zone such as Europe/London');
  return timeZone;
}

export function assertOptionsCompatible(details: EventDetails): void {
  const conflict = findOptionConflict(details);
  if (conflict) throw createFieldError(conflict.field, conflict.message);
}

export function assertEndAfterStart({ startAt, endAt }: Schedule): void {
  if (endAt <= startAt) throw createFieldError('endAt', END_BEFORE_START_MESSAGE);
}

export function assertStartInFuture({ startAt }: Schedule, now: Date): void {
  if (startAt <= now) throw createFieldError('startAt', START_IN_PAST_MESSAGE);
}
