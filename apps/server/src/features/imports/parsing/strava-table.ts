import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse/sync';
import { mapValues, maxBy } from 'es-toolkit';
import { FileError } from './file-error.ts';
import { parseStravaDate } from './strava-date.ts';
import type { Track } from './track.ts';

/** Each column's English heading, and its index, which is the same in every language and year. */
const LEADING_COLUMNS = {
  date: { heading: 'activitydate', index: 1 },
  name: { heading: 'activityname', index: 2 },
  sport: { heading: 'activitytype', index: 3 },
  description: { heading: 'activitydescription', index: 4 },
  elapsedSec: { heading: 'elapsedtime', index: 5 },
  distanceKm: { heading: 'distance', index: 6 },
};
const MIN_HEADING_COUNT = 5;
const MAX_HEADER_ROW_NUMBER = 10;
const DELIMITERS = [',', ';', '\t'];
const CSV_OPTIONS = { trim: true, relaxColumnCount: true, relaxQuotes: true };
/** The file name's column moves between exports, so it is recognised by its value. */
const FILE_NAME = /^activities\/\S+$/i;
const DECIMAL = /^\d*([.,]\d+)?$/;
/** "1,500" can be 1.5 or 1500. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

type Column = keyof typeof LEADING_COLUMNS | 'movingSec' | 'distanceM';

/** One row of `activities.csv`. A missing cell is empty. */
export interface StravaRow extends Record<Column, string> {
  /** Relative to the table's directory. Empty for a manual entry. */
  fileName: string;
}

/** Stops after `maxRowCount` rows. */
export function readStravaTable(bytes: Buffer, maxRowCount: number): StravaRow[] {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const records = parse(text, {
    ...CSV_OPTIONS,
    delimiter: maxBy(DELIMITERS, (delimiter) => findHeader(text, delimiter)?.length ?? 0),
    skipRecordsWithEmptyValues: true,
    to: MAX_HEADER_ROW_NUMBER + maxRowCount,
  });
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex];
  if (!header) throw new FileError("This isn't a Strava list of activities: it has no header row");

  const indexesByColumn = findColumns(header);
  return records.slice(headerIndex + 1).map((record) => {
    const cells = record.map((cell) => cell.trim());
    return {
      ...mapValues(indexesByColumn, (index) => cells[index] ?? ''),
      fileName: cells.findLast((cell) => FILE_NAME.test(cell)) ?? '',
    };
  });
}

function findHeader(text: string, delimiter: string): string[] | undefined {
  const options = { delimiter, toLine: MAX_HEADER_ROW_NUMBER, skipRecordsWithError: true };
  return parse(text, { ...CSV_OPTIONS, ...options }).find(isHeader);
}

function isHeader(record: string[]): boolean {
  const cells = record.filter(Boolean);
  return cells.length >= MIN_HEADING_COUNT && !cells.some((cell) => DECIMAL.test(cell));
}

/** The distance heading occurs twice. The second is in metres, and follows the moving time. */
function findColumns(header: string[]): Record<Column, number> {
  const headings = header.map((heading) => heading.toLowerCase().replace(/[\s_-]/g, ''));
  const isEnglish = headings.includes(LEADING_COLUMNS.date.heading);
  const indexes = mapValues(LEADING_COLUMNS, ({ heading, index }) =>
    isEnglish ? headings.indexOf(heading) : index,
  );
  const distanceM = headings.indexOf(headings[indexes.distanceKm] ?? '', indexes.distanceKm + 1);
  const movingSec = isEnglish ? headings.indexOf('movingtime') : distanceM - 1;
  return { ...indexes, distanceM, movingSec };
}

/** What the user set on Strava, which overrides what the device's file says. */
export function getRowLabels({ sport, name, description }: StravaRow): Partial<Track> {
  return { ...(sport && { sport }), notes: [name, description].filter(Boolean).join('\n') };
}

export function toManualTrack(row: StravaRow): Track {
  const durationSec = parseDecimal(row.movingSec) || parseDecimal(row.elapsedSec);
  const distanceM = parseDistanceM(row);
  const startMs = parseStravaDate(row.date);
  return { ...getRowLabels(row), samples: [], isManual: true, startMs, durationSec, distanceM };
}

function parseDistanceM(row: StravaRow): number {
  const distanceM = parseDecimal(row.distanceM);
  if (distanceM === 0) return parseDecimal(row.distanceKm) * 1000;
  // The two columns have one heading, so in a reordered table only size tells which is in metres.
  return Math.max(distanceM, Number(row.distanceKm.replace(',', '.')) || 0);
}

/** An empty cell is 0. */
function parseDecimal(cell: string): number {
  if (!DECIMAL.test(cell) || AMBIGUOUS_DECIMAL.test(cell)) {
    throw new FileError(`The number "${cell.slice(0, 40)}" is unclear. Write it as 1234.5.`);
  }
  return Number(cell.replace(',', '.'));
}
