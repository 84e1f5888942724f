const INTEGER_PATTERN = /^-?\d+$/;
const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses typed text, where a comma or a dot is the decimal separator. It returns null for blank
 * text and NaN for malformed text, so that a schema for an optional number rejects only the latter.
 */
export function parseNumber(text: string, format: 'integer' | 'decimal'): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const pattern = format === 'integer' ? INTEGER_PATTERN : DECIMAL_PATTERN;
  return pattern.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
