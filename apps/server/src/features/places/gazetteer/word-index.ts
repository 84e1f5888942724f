import type { WordIndexData } from './format.ts';
import { createStringReader, encodeStringList, toOffsets } from './string-list.ts';

/** The width of a mask in `WordMatches`. */
export const MAX_QUERY_WORD_COUNT = 8;

/** One bit mask for each document, in which bit `i` stands for query word `i`. */
export interface WordMatches {
  /** Set where the query word is a prefix of a word of the document. */
  prefixMasks: Uint8Array;
  /** Set where the query word equals a word of the document. */
  exactMasks: Uint8Array;
}

/** Indexes `documents`, each given as its list of words. */
export function encodeWordIndex(documents: string[][]): WordIndexData {
  const occurrences = documents.flatMap((words, documentIndex) =>
    [...new Set(words)].map((word) => ({ word, documentIndex })),
  );
  const groups = [...Map.groupBy(occurrences, ({ word }) => word)].sort(([left], [right]) =>
    left < right ? -1 : 1,
  );
  return {
    words: encodeStringList(groups.map(([word]) => word)),
    postings: Uint32Array.from(
      groups.flatMap(([, group]) => group),
      ({ documentIndex }) => documentIndex,
    ),
    postingCounts: Uint32Array.from(groups, ([, group]) => group.length),
    documentCount: documents.length,
  };
}

export function createWordMatcher(data: WordIndexData): (queryWords: string[]) => WordMatches {
  const readWord = createStringReader(data.words);
  const postingOffsets = toOffsets(data.postingCounts);

  /** The index of the first word that is not less than `target`. */
  function findLowerBound(target: string): number {
    let low = 0;
    let high = data.postingCounts.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (readWord(middle) < target) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The documents that have a word from `minWord` (inclusive) to `maxWord` (exclusive). */
  function findPostings(minWord: string, maxWord: string): Uint32Array {
    const start = postingOffsets[findLowerBound(minWord)];
    const end = postingOffsets[findLowerBound(maxWord)];
    return data.postings.subarray(start, end);
  }

  return (queryWords) => {
    const prefixMasks = new Uint8Array(data.documentCount);
    const exactMasks = new Uint8Array(data.documentCount);
    queryWords.forEach((word, bitIndex) => {
      setBit(prefixMasks, findPostings(word, `${word}\uffff`), bitIndex);
      setBit(exactMasks, findPostings(word, `${word}\u0000`), bitIndex);
    });
    return { prefixMasks, exactMasks };
  };
}

function setBit(masks: Uint8Array, documentIndexes: Uint32Array, bitIndex: number): void {
  for (const documentIndex of documentIndexes) {
    masks[documentIndex] = (masks[documentIndex] ?? 0) | (1 << bitIndex);
  }
}
