import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse/sync';
import { mapValues, maxBy } from 'es-toolkit';
import {
  inferDecimalMark,
  listPossibleValues,
  parseFormattedNumber,
  type DecimalMark,
} from '../../../core/formatted-number.ts';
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
const NUMBER_COLUMNS = ['elapsedSec', 'movingSec', 'distanceKm', 'distanceM'] as const;
/** Strava writes a swim's metres in the column of kilometres. */
const MIN_AMBIGUOUS_DISTANCE_KM = 1000;

type Column = keyof typeof LEADING_COLUMNS | 'movingSec' | 'distanceM';

/** One row of `activities.csv`. A missing cell is empty. */
export interface StravaRow extends Record<Column, string> {
  /** Relative to the table's directory. Empty for a manual entry. */
  fileName: string;
  /** That of the whole table, if its numbers show it. */
  decimalMark: DecimalMark | undefined;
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
  const rows = records.slice(headerIndex + 1).map((record) => {
    const cells = record.map((cell) => cell.trim());
    return {
      ...mapValues(indexesByColumn, (index) => cells[index] ?? ''),
      fileName: cells.findLast((cell) => FILE_NAME.test(cell)) ?? '',
    };
  });
  const decimalMark = inferDecimalMark(
    rows.flatMap((row) => NUMBER_COLUMNS.map((column) => row[column])),
  );
  return rows.map((row) => ({ ...row, decimalMark }));
}

function findHeader(text: string, delimiter: string): string[] | undefined {
  const options = { delimiter, toLine: MAX_HEADER_ROW_NUMBER, skipRecordsWithError: true };
  return parse(text, { ...CSV_OPTIONS, ...options }).find(isHeader);
}

function isHeader(record: string[]): boolean {
  const cells = record.filter(Boolean);
  return cells.length >= MIN_HEADING_COUNT && cells.flatMap(listPossibleValues).length === 0;
}

/** The distance heading occurs twice. The second is in metres, and follows the moving time. */
function findColumns(header: string[]): Record<Column, number> {
  const headings = header.map((heading) =>
    heading
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s_-]/g, ''),
  );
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
  const durationSec = readNumber(row, 'movingSec') || readNumber(row, 'elapsedSec');
  const distanceM = parseDistanceM(row);
  const startMs = parseStravaDate(row.date);
  return { ...getRowLabels(row), samples: [], isManual: true, startMs, durationSec, distanceM };
}

function parseDistanceM(row: StravaRow): number {
  const distanceM = readNumber(row, 'distanceM');
  // The two columns have one heading, so in a reordered table only size tells which is in metres.
  if (distanceM > 0) return Math.max(distanceM, findNumber(row, 'distanceKm') ?? 0);
  const distanceKm = readNumber(row, 'distanceKm');
  if (distanceKm >= MIN_AMBIGUOUS_DISTANCE_KM) {
    throw new FileError(`The distance ${distanceKm} may be in metres. Write it in kilometres.`);
  }
  return distanceKm * 1000;
}

/** An empty cell is 0. */
function readNumber(row: StravaRow, column: Column): number {
  const value = findNumber(row, column);
  if (value !== null) return value;
  throw new FileError(`The number "${row[column].slice(0, 40)}" is unclear. Write it as 1234.5.`);
}

/** Null for a cell that is no number, or is ambiguous. */
function findNumber(row: StravaRow, column: Column): number | null {
  const values = listPossibleValues(row[column]);
  if (values.length <= 1) return values[0] ?? null;
  return row.decimalMark ? parseFormattedNumber(row[column], row.decimalMark) : null;
}
