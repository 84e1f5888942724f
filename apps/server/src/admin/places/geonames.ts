import { pipeline, type Readable } from 'node:stream';
import { coordinatesSchema } from '@turnout/domain/geo/coordinates.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit/function';
import { parsePopulation, type SourcePlace } from './source-place.ts';

const COLUMN_COUNT = 19;
const MAX_LINE_LENGTH = 100_000;

const KINDS_BY_FEATURE_CODE = new Map<string, PlaceKind>([
  ['PRK', 'park'],
  ['CMN', 'park'],
  ['GDN', 'park'],
  ['RESN', 'park'],
  ['ATHF', 'venue'],
  ['STDM', 'venue'],
  ['RECG', 'venue'],
  ['RECR', 'venue'],
  ['PPLX', 'neighbourhood'],
  ['PPLL', 'neighbourhood'],
]);
/** GeoNames codes many suburbs as populated places in their own right. */
const TOWN_FEATURE_CODE = /^PPL(A\d?|C|S)?$/;

/** Reads the tab-separated `geoname` table, in which a name can hold an unpaired quote. */
export async function* readGeoNames(text: Readable): AsyncGenerator<SourcePlace | null> {
  const parser = parse({
    delimiter: '\t',
    recordDelimiter: ['\r\n', '\n', '\r'],
    quote: false,
    relaxColumnCount: true,
    maxRecordSize: MAX_LINE_LENGTH,
  });
  // A failure of either stream destroys the parser, so the loop throws it.
  const records: AsyncIterable<string[]> = pipeline(text, parser, noop);
  let lineNumber = 0;
  for await (const record of records) {
    lineNumber += 1;
    const cells = record.map(unquoteCell);
    const isHeader = cells[0]?.toLowerCase() === 'geonameid';
    if (cells.some(Boolean) && !isHeader) yield parseRecord(cells, lineNumber);
  }
}

function parseRecord(cells: string[], lineNumber: number): SourcePlace | null {
  if (cells.length < COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber} has ${cells.length} of the ${COLUMN_COUNT} tab-separated columns of a ` +
        'GeoNames dump. The name of a GeoJSON file must end in .geojson or .json',
    );
  }
  const [, name = '', , , lat, lon] = cells;
  const featureCode = normalizeCode(cells[7]);
  const { data: coordinates } = coordinatesSchema.safeParse({
    lat: parseDegrees(lat),
    lon: parseDegrees(lon),
  });
  if (!coordinates) {
    throw new Error(`Line ${lineNumber}: "${lat}" and "${lon}" are not a latitude and a longitude`);
  }
  const kind = TOWN_FEATURE_CODE.test(featureCode)
    ? 'town'
    : KINDS_BY_FEATURE_CODE.get(featureCode);
  if (!kind) return null;
  const countryCode = normalizeCode(cells[8]) || undefined;
  if (countryCode && !/^[A-Z]{2}$/.test(countryCode)) {
    throw new Error(`Line ${lineNumber}: country code "${cells[8]}" is not two letters`);
  }
  const population = parsePopulation(cells[14]);
  if (population === null) {
    throw new Error(`Line ${lineNumber}: population "${cells[14]}" is not a whole number`);
  }
  return { name, kind, ...coordinates, population, countryCode };
}

function normalizeCode(cell = ''): string {
  return cell.normalize('NFKC').toUpperCase();
}

/** A dump that a spreadsheet has saved again can have quoted cells. */
function unquoteCell(cell: string): string {
  const text = cell.trim();
  return /^"([^"]|"")*"$/.test(text) ? text.slice(1, -1).replaceAll('""', '"') : text;
}

/** A coordinate has no thousands separator, so a comma is a decimal mark. */
function parseDegrees(text: string | undefined): number | undefined {
  return text ? Number(text.normalize('NFKC').replace(',', '.').replace('−', '-')) : undefined;
}
