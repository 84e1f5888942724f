import { uniq } from 'es-toolkit';

const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Digits are grouped by the other mark, a space or an apostrophe. India groups by two. */
const PATTERNS_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^(?<whole>\d*|[1-9]\d{0,2}([, '’]\d{2,3})*[, '’]\d{3})(\.(?<fraction>\d+(e\+\d+)?))?$/i,
  ',': /^(?<whole>\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,(?<fraction>\d+(e\+\d+)?))?$/i,
};

/** Reads a non-negative number as a spreadsheet formats it, or returns null. Empty text is 0. */
export function parseFormattedNumber(text: string, decimalMark: DecimalMark): number | null {
  const parts = PATTERNS_BY_DECIMAL_MARK[decimalMark].exec(text.normalize('NFKC'))?.groups;
  if (!parts) return null;
  const { whole = '', fraction = '0' } = parts;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Has two values where the decimal mark is ambiguous: "1,500" can be 1500 or 1.5. */
export function listPossibleValues(text: string): number[] {
  return uniq(DECIMAL_MARKS.flatMap((mark) => parseFormattedNumber(text, mark) ?? []));
}

/** The mark that one of `texts` can only be read with. The point wins if both occur. */
export function inferDecimalMark(texts: string[]): DecimalMark | undefined {
  const isReadable = (text: string, mark: DecimalMark): boolean =>
    parseFormattedNumber(text, mark) !== null;
  if (texts.some((text) => isReadable(text, '.') && !isReadable(text, ','))) return '.';
  if (texts.some((text) => isReadable(text, ',') && !isReadable(text, '.'))) return ',';
  return undefined;
}
