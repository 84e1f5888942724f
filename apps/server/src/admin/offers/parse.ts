import { instantSchema } from '@turnout/domain/time/instant.ts';
import { createTextSchema } from '@turnout/domain/validation/text.ts';
import { z } from 'zod';
import { deduceDateOrder, parseBound, type DateOptions } from './dates.ts';
import { findDuplicates, type OfferFields, type OfferRow } from './matching.ts';
import { readOfferTable } from './table.ts';

const MAX_ROW_COUNT = 5000;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!)$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

interface Fault {
  rowNumber: number;
  message: string;
}

/** Returns every offer of a CSV file, or throws an error that names each fault's row and cause. */
export function parseOffers(text: string, options: DateOptions): OfferRow[] {
  const tableRows = readOfferTable(text);
  if (tableRows.length === 0) throw new Error('The file has no offers below its header.');
  if (tableRows.length > MAX_ROW_COUNT) {
    throw new Error(`The file has ${tableRows.length} offers. The limit is ${MAX_ROW_COUNT}.`);
  }
  const dateTexts = tableRows.flatMap(({ cells }) => [cells.validFrom, cells.validTo]);
  const dateOrder = options.dateOrder ?? deduceDateOrder(dateTexts);
  const schema = createOfferSchema({ ...options, dateOrder });

  const rows: OfferRow[] = [];
  const faults: Fault[] = [];
  for (const { rowNumber, cells, hasSurplusCells } of tableRows) {
    const result = schema.safeParse(cells);
    if (hasSurplusCells) {
      const message = 'has more cells than the header. Put quotes around text with a separator';
      faults.push({ rowNumber, message });
    } else if (result.success) {
      rows.push({ rowNumber, offer: result.data });
    } else {
      faults.push(...result.error.issues.map(({ message }) => ({ rowNumber, message })));
    }
  }
  faults.push(...findDuplicates(rows));
  if (faults.length > 0) throw new Error(formatFaults(faults));
  return rows;
}

function createOfferSchema(options: DateOptions): z.ZodType<OfferFields> {
  return z
    .object({
      partnerName: createCellSchema('partnerName', 1, 100),
      title: createCellSchema('title', 1, 200),
      terms: createCellSchema('terms', 0, 2000),
      validFrom: createBoundSchema('validFrom', 'start', options),
      validTo: createBoundSchema('validTo', 'end', options),
      code: createCellSchema('code', 1, 100).refine(
        (code) => !SCIENTIFIC_NOTATION.test(code),
        'code was rounded by a spreadsheet. Format the column as text and enter it again',
      ),
    })
    .refine(({ validFrom, validTo }) => validTo > validFrom, 'validTo must be after validFrom')
    .transform((offer) => ({ ...offer, timeZone: options.timeZone }));
}

function createCellSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  return createTextSchema({ label, minLength, maxLength }).refine(
    (text) => !SPREADSHEET_ERROR.test(text),
    `${label} holds a spreadsheet's error value`,
  );
}

function createBoundSchema(
  label: string,
  bound: 'start' | 'end',
  options: DateOptions,
): z.ZodType<Date> {
  return createCellSchema(label, 1, 100)
    .transform((text, context) => {
      const result = parseBound(text, bound, options);
      if (result instanceof Date) return result;
      context.addIssue(`${label} "${text}" ${result.fault}`);
      return z.NEVER;
    })
    .pipe(
      z
        .date()
        .refine(
          (instant) => instantSchema.safeParse(instant.toISOString()).success,
          `${label} must be in a year from 1970 to 2199`,
        ),
    );
}

function formatFaults(faults: Fault[]): string {
  const lines = faults
    .toSorted((left, right) => left.rowNumber - right.rowNumber)
    .map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}.`);
  return [...lines, 'Nothing was imported.'].join('\n');
}
