import { z } from 'zod';

/** `GazetteerData`, serialized with `node:v8` and compressed with Brotli. */
export const GAZETTEER_FILE_URL = new URL('../../../../data/gazetteer.br', import.meta.url);

/** Coordinates are stored as integers in units of 0.0001°, about 11 m. */
export const COORDINATE_SCALE = 10_000;

const uint8ArraySchema = z.instanceof(Uint8Array);
const uint32ArraySchema = z.instanceof(Uint32Array);
const int32ArraySchema = z.instanceof(Int32Array);

/** Concatenated UTF-8 strings. Lengths are stored because they compress better than offsets. */
const stringListSchema = z.object({ bytes: uint8ArraySchema, lengths: uint32ArraySchema });
export type StringListData = z.infer<typeof stringListSchema>;

/** An inverted index: sorted `words`, and their concatenated lists of document indexes. */
const wordIndexSchema = z.object({
  words: stringListSchema,
  postings: uint32ArraySchema,
  postingCounts: uint32ArraySchema,
  documentCount: z.int(),
});
export type WordIndexData = z.infer<typeof wordIndexSchema>;

/** Columns of typed arrays, so that loading creates no object for each place. */
export const gazetteerSchema = z.object({
  /** Sorted by prominence, descending. */
  places: z.object({
    labels: stringListSchema,
    latitudes: int32ArraySchema,
    longitudes: int32ArraySchema,
    populations: uint32ArraySchema,
    /** Indexes into `GAZETTEER_KINDS`. */
    kinds: uint8ArraySchema,
    /** Document indexes in `regionWords`. */
    regionIndexes: uint32ArraySchema,
  }),
  /** The primary name of each place, at that place's index, followed by all aliases. */
  names: z.object({
    words: wordIndexSchema,
    wordCounts: uint8ArraySchema,
    aliasPlaceIndexes: uint32ArraySchema,
  }),
  /** The words that may qualify a name: its city, state and country. */
  regionWords: wordIndexSchema,
});
export type GazetteerData = z.infer<typeof gazetteerSchema>;
