import type { Selectable } from 'kysely';
import type { Events } from '../../db/tables.ts';

/** The columns that a host's input sets. */
export const EVENT_DETAIL_COLUMNS = [
  'title',
  'description',
  'photoUrl',
  'activity',
  'level',
  'plannedDistanceM',
  'fastPaceSecPerKm',
  'slowPaceSecPerKm',
  'startAt',
  'endAt',
  'timeZone',
  'lat',
  'lon',
  'placeLabel',
  'capacity',
  'visibility',
  'communityId',
  'signUpLeadHours',
  'drawWindowHours',
] as const;

export const EVENT_COLUMNS = [
  'id',
  'hostId',
  'seriesId',
  'threadId',
  'status',
  'extraSpotCount',
  ...EVENT_DETAIL_COLUMNS,
] as const;

export type EventDetails = Pick<Selectable<Events>, (typeof EVENT_DETAIL_COLUMNS)[number]>;
export type EventRow = Pick<Selectable<Events>, (typeof EVENT_COLUMNS)[number]>;
