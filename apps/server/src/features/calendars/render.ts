import type { RegistrationStatus } from '@turnout/domain/events/registration.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import { secondsInHour } from 'date-fns/constants';
import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { SystemContext } from '../../core/context.ts';
import type { CalendarEntry } from './entries.ts';

const PRODUCT_ID = { company: 'Turnout', product: 'Turnout', language: 'EN' };
/** RFC 5545 allows no control character in text, apart from tabs and escaped line breaks. */
const FORBIDDEN_CHARACTERS = /(?![\t\r\n])\p{Control}/gu;

const TENTATIVE_TITLE_PREFIXES: Partial<Record<RegistrationStatus, string>> = {
  waitlist: 'Waitlist: ',
  entered: 'In the draw: ',
};

export function renderSubscription(ctx: SystemContext, entries: CalendarEntry[]): Buffer {
  const events = entries.map((entry) => toEventData(ctx, entry));
  const properties = { prodId: PRODUCT_ID, name: 'Turnout', ttl: secondsInHour };
  return toFile(new ICalCalendar({ ...properties, events }));
}

/** It has no name, which would make some apps import it as a new calendar. */
export function renderSingleEvent(ctx: SystemContext, entry: CalendarEntry): Buffer {
  return toFile(new ICalCalendar({ prodId: PRODUCT_ID, events: [toEventData(ctx, entry)] }));
}

function toFile(calendar: ICalCalendar): Buffer {
  return Buffer.from(`${calendar.toString()}\r\n`);
}

/** With no time zone, the library writes each time in UTC. */
function toEventData(ctx: SystemContext, entry: CalendarEntry): ICalEventData {
  const url = ctx.services.settings.publicUrl + getEventPath(entry.id);
  const { status, titlePrefix } = getEntryStatus(entry);
  return {
    id: entry.id,
    sequence: entry.sequence,
    stamp: ctx.now,
    start: entry.startAt,
    end: entry.endAt,
    status,
    summary: toCalendarText(titlePrefix + entry.title),
    description: toCalendarText(entry.description),
    location: { title: toCalendarText(entry.placeLabel), geo: { lat: entry.lat, lon: entry.lon } },
    url,
  };
}

/** The title repeats the status, because not every calendar app shows `STATUS`. */
function getEntryStatus(entry: CalendarEntry): { status: ICalEventStatus; titlePrefix: string } {
  if (entry.status === 'cancelled') {
    return { status: ICalEventStatus.CANCELLED, titlePrefix: 'Cancelled: ' };
  }
  const titlePrefix = TENTATIVE_TITLE_PREFIXES[entry.registrationStatus ?? 'none'];
  if (titlePrefix) return { status: ICalEventStatus.TENTATIVE, titlePrefix };
  return { status: ICalEventStatus.CONFIRMED, titlePrefix: '' };
}

function toCalendarText(text: string): string {
  return text.replaceAll(FORBIDDEN_CHARACTERS, ' ');
}
