/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};

/** Splits `text` into lower-case words without accents or punctuation. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’ʻʼ`]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalizedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}
