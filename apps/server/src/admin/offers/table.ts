import { parse } from 'csv-parse/sync';

/** The headings of each column, in lower case with letters only, from most to least specific. */
const HEADINGS_BY_COLUMN = {
  partnerName: ['partnername', 'partner', 'brand', 'venue', 'business'],
  title: ['title', 'offertitle', 'offername', 'offer'],
  terms: ['terms', 'termsandconditions', 'termsconditions', 'conditions', 'tcs', 'tscs'],
  validFrom: ['validfrom', 'startdate', 'start', 'starts', 'from'],
  validTo: [
    'validto',
    'validuntil',
    'enddate',
    'expirydate',
    'expiry',
    'expires',
    'end',
    'ends',
    'until',
    'to',
  ],
  code: ['code', 'offercode', 'promocode', 'vouchercode', 'discountcode'],
};
type Column = keyof typeof HEADINGS_BY_COLUMN;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const CSV_OPTIONS = { trim: true, relaxColumnCount: true, relaxQuotes: true };

export interface TableRow {
  /** As a spreadsheet shows it: a cell with line breaks is still one row. */
  rowNumber: number;
  cells: Record<Column, string>;
  /** Text beyond the last heading, which usually comes from a separator in an unquoted cell. */
  hasSurplusCells: boolean;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  missingColumns: string[];
}

/** Returns the rows below the header that are not empty. */
export function readOfferTable(fileText: string): TableRow[] {
  const text = fileText.normalize().replace(/\r\n?/g, '\n');
  const { delimiter, headings, rowIndex: headerRowIndex } = findHeader(text);
  const columnCount = headings.findLastIndex(Boolean) + 1;

  return parse(text, { ...CSV_OPTIONS, delimiter }).flatMap((record, rowIndex) => {
    const values = record.map((value) => value.trim());
    if (rowIndex <= headerRowIndex || !values.some(Boolean)) return [];
    const getCell = (column: Column): string => values[findColumnIndex(headings, column)] ?? '';
    // Pasted text brings no-break spaces, tabs and line breaks.
    const getLine = (column: Column): string => getCell(column).replace(/\s+/g, ' ');
    return {
      rowNumber: rowIndex + 1,
      cells: {
        partnerName: getLine('partnerName'),
        title: getLine('title'),
        terms: getCell('terms'),
        validFrom: getLine('validFrom'),
        validTo: getLine('validTo'),
        code: getLine('code'),
      },
      hasSurplusCells: values.slice(columnCount).some(Boolean),
    };
  });
}

/** The header also determines the delimiter, which a title row would hide from a frequency count. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter));
  const [header] = candidates.sort((a, b) => a.missingColumns.length - b.missingColumns.length);
  if (header?.missingColumns.length === 0) return header;

  const columns = Object.keys(HEADINGS_BY_COLUMN);
  if (!header || header.missingColumns.length === columns.length) {
    throw new Error(`The file has no header row. Expected the columns ${columns.join(', ')}.`);
  }
  throw new Error(
    `Row ${header.rowIndex + 1}: the header has no column for ${header.missingColumns.join(', ')}.`,
  );
}

function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const options = { delimiter, to: MAX_HEADER_ROW_NUMBER, skipRecordsWithError: true };
  return parse(text, { ...CSV_OPTIONS, ...options }).map((record, rowIndex) => {
    const headings = record.map(normalizeHeading);
    const missingColumns = Object.entries(HEADINGS_BY_COLUMN)
      .filter(([, aliases]) => !aliases.some((alias) => headings.includes(alias)))
      .map(([column]) => column);
    return { delimiter, rowIndex, headings, missingColumns };
  });
}

/** "Valid From (dd/mm/yyyy)" becomes "validfrom". */
function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/\([^()]*\)|[^\p{Letter}\p{Number}]/gu, '');
}

function findColumnIndex(headings: string[], column: Column): number {
  const heading = HEADINGS_BY_COLUMN[column].find((alias) => headings.includes(alias)) ?? column;
  const index = headings.indexOf(heading);
  if (index !== headings.lastIndexOf(heading)) {
    throw new Error(`The header has more than one ${column} column. Remove or rename the others.`);
  }
  return index;
}
