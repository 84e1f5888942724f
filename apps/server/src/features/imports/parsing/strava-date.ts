import { range } from 'es-toolkit';
import { FileError } from './file-error.ts';

/** The languages of Strava that write a month as a word. */
const LANGUAGES = ['en', 'de', 'es', 'fr', 'id', 'it', 'nl', 'pt', 'ru'];
const MONTH_NAMES = LANGUAGES.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
  return range(12).map((monthIndex) => ({
    monthIndex,
    name: format
      .formatToParts(new Date(2000, monthIndex))
      .find((part) => part.type === 'month')
      ?.value.toLowerCase(),
  }));
});
const TIME = /(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d))?(?:\s*(?<period>[ap])\.?\s?m\b)?/;
const MAX_TEXT_LENGTH = 60;

/** Reads a UTC time such as "May 29, 2022, 3:53:35 PM" or "29.05.2022, 15:53:35", as Unix ms. */
export function parseStravaDate(cell: string): number {
  const text = cell.slice(0, MAX_TEXT_LENGTH);
  const lowerText = text.normalize('NFKC').toLowerCase();
  const time = TIME.exec(lowerText)?.groups;
  const [year, monthIndex, day] = parseDay(lowerText.replace(TIME, ' ')) ?? [NaN, NaN, NaN];
  const hour = time?.period
    ? (Number(time.hour) % 12) + (time.period === 'p' ? 12 : 0)
    : Number(time?.hour);
  const date = new Date(
    Date.UTC(year, monthIndex, day, hour, Number(time?.minute), Number(time?.second ?? 0)),
  );
  if (date.getUTCFullYear() !== year || date.getUTCDate() !== day) {
    throw new FileError(`The date "${text}" is unclear. Write it as 2022-05-29 15:53:35.`);
  }
  return date.getTime();
}

/** `[year, month index, day]`, or null when the order of day and month is ambiguous. */
function parseDay(text: string): [number, number, number] | null {
  const [first = NaN, second = NaN, third = NaN] = text.match(/\d+/g)?.map(Number) ?? [];
  const words = text.match(/\p{Letter}{3,}/gu) ?? [];
  const month = MONTH_NAMES.find(({ name }) => words.some((word) => name?.startsWith(word)));
  if (month) return [second, month.monthIndex, first];
  if (first > 31) return [first, second - 1, third];
  if (first > 12 || first === second || text.includes('.')) return [third, second - 1, first];
  return second > 12 ? [third, first - 1, second] : null;
}
