import { parseTimeInZone } from '@turnout/domain/time/time-zone.ts';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// These date-fns formats apply after each run of separators has become one space.
const ORDERED_FORMATS = { dmy: ['d M yy', 'd M yyyy'], mdy: ['M d yy', 'M d yyyy'] };
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyy MMMM d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];

/** Puts two-digit years in 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
const MIN_YEAR = 1970;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const MIDNIGHT = '00:00:00';

const TIME_SUFFIX =
  /(?:T|,? (?:at )?)(\d{1,2}(?::\d\d){0,2} ?[ap]m|\d{1,2}(?::\d\d){1,2})(?:\.\d+)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** In 27-01-31, either end can be the year. */
const AMBIGUOUS_YEAR = /^\d\d?-\d\d?-\d\d?$/;

export interface DateOptions {
  timeZone: string;
  /** Without one, a date whose day and month can be swapped is a fault. */
  dateOrder: DateOrder | undefined;
}

interface DateTimeParts {
  dateText: string;
  timeText?: string;
  offsetText?: string;
}

/** The one order in which all of `texts` are dates. 31/01/2027, for example, rules out `mdy`. */
export function deduceDateOrder(texts: string[]): DateOrder | undefined {
  const provenOrders = new Set(
    [...new Set(texts)].flatMap((text) => {
      const orders = DATE_ORDERS.filter((order) => parseDate(splitDateTime(text).dateText, order));
      return orders.length === 1 ? orders : [];
    }),
  );
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

/** Returns the instant at which an offer starts or ends, or the reason that `text` gives none. */
export function parseBound(
  text: string,
  bound: 'start' | 'end',
  { timeZone, dateOrder }: DateOptions,
): Date | { fault: string } {
  const { dateText, timeText = MIDNIGHT, offsetText } = splitDateTime(text);
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  const [date, otherDate] = new Set(orders.flatMap((order) => parseDate(dateText, order) ?? []));
  const time = parseTime(timeText);
  const invalidDate = { fault: 'is not a date. Write it as 2027-01-31 or 2027-01-31 18:30' };
  if (!date || !time) return invalidDate;
  if (otherDate) {
    return { fault: `can be ${date} or ${otherDate}. Pass --date-order dmy or --date-order mdy` };
  }

  // Spreadsheets and databases export a plain date with a time of midnight.
  const isEndOfDay = bound === 'end' && time === MIDNIGHT && !offsetText;
  const isoTime = isEndOfDay ? '23:59:59.999' : time + toIsoOffset(offsetText);
  const instant = parseTimeInZone(`${date}T${isoTime}`, timeZone);
  return isValid(instant) ? instant : invalidDate;
}

function splitDateTime(text: string): DateTimeParts {
  const match = TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, match?.index), timeText: match?.[1], offsetText: match?.[2] };
}

/** Returns `yyyy-MM-dd`. */
function parseDate(text: string, order: DateOrder): string | undefined {
  if (AMBIGUOUS_YEAR.test(text)) return undefined;
  // A date cell that has lost its format is exported as a count of days.
  if (/^[45]\d{4}$/.test(text)) return toIsoDate(addDays(SPREADSHEET_EPOCH, Number(text)));

  const words = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = [...UNAMBIGUOUS_FORMATS, ...ORDERED_FORMATS[order]]
    .map((format) => parse(words, format, REFERENCE_DATE))
    .find((candidate) => candidate.getFullYear() >= MIN_YEAR);
  return date && toIsoDate(date);
}

/** Returns `HH:mm:ss`. */
function parseTime(text: string): string | undefined {
  const times = TIME_FORMATS.map((format) => parse(text.replace(' ', ''), format, REFERENCE_DATE));
  const time = times.find(isValid);
  return time && lightFormat(time, 'HH:mm:ss');
}

function toIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function toIsoOffset(text: string | undefined): string {
  if (!text) return '';
  const [, hours, minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(text) ?? [];
  return hours ? `${hours}:${minutes}` : 'Z';
}
