import { createFieldError } from '@turnout/domain/api/errors.ts';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
  type EnglishProfaneWord,
  type MatchPayload,
} from 'obscenity';

/** Not profanity, and not the slurs that are also ordinary parts of place names. Reports cover those. */
const SLURS = new Set<EnglishProfaneWord | undefined>([
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'fag',
  'kike',
  'nigger',
  'retard',
  'tranny',
]);
const INNOCENT_PHRASES = /\b(niger|en retard|chinks? (of|in))\b/gi;
/** Such as the parts of an id in a pasted link, whose digits the matcher would read as letters. */
const HEXADECIMAL_NUMBERS = /\b[\da-f]{4,}\b/gi;
/** A Spanish short form of Enrique, when a surname follows it. */
const GIVEN_NAME = /\bKike(?= \p{Lu}\p{Ll})/gu;
/** What may follow a match within its word. */
const INFLECTION = /^(g?ots?|e?s|ed|z)?(?!\p{Letter})/iu;
const LETTER = /\p{Letter}/u;

const matcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => !SLURS.has(phrase.metadata?.originalWord))
    .addPhrase((phrase) => phrase.addPattern(pattern`tranie`))
    .build(),
  ...englishRecommendedTransformers,
});

export function containsSlur(text: string): boolean {
  const checkedText = text
    .replaceAll(INNOCENT_PHRASES, ' ')
    .replaceAll(GIVEN_NAME, ' ')
    .replaceAll(HEXADECIMAL_NUMBERS, ' ');
  return matcher.getAllMatches(checkedText).some((match) => isWholeWord(checkedText, match));
}

function isWholeWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  return !LETTER.test(text.charAt(startIndex - 1)) && INFLECTION.test(text.slice(endIndex + 1));
}

/** Refuses `input` when any of its `fields`, which strangers can read, holds a slur. */
export function assertNoSlurs<Field extends string>(
  input: Partial<Record<NoInfer<Field>, string | string[]>>,
  fields: readonly Field[],
): void {
  for (const field of fields) {
    const texts: string[] = [input[field] ?? []].flat();
    if (texts.some(containsSlur))
      throw createFieldError(field, "Slurs aren't allowed. Please reword this.");
  }
}
