import KDBush from 'kdbush';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { deserialize } from 'node:v8';
import { brotliDecompress } from 'node:zlib';
import { GAZETTEER_FILE_URL, gazetteerSchema, type GazetteerData } from './format.ts';
import { createPlaceTable, type PlaceTable } from './place-table.ts';
import { createWordMatcher, type WordMatches } from './word-index.ts';

/** The default of 16 kB costs a round trip to the thread pool for each chunk. */
const DECOMPRESSION_CHUNK_SIZE = 1024 * 1024;

export interface Gazetteer {
  places: PlaceTable;
  spatialIndex: KDBush;
  names: GazetteerData['names'];
  matchNames: (queryWords: string[]) => WordMatches;
  matchRegions: (queryWords: string[]) => WordMatches;
}

let gazetteerPromise: Promise<Gazetteer> | undefined;

/** Loads the file on first use, so a process that never looks up a place does not hold it. */
export function getGazetteer(): Promise<Gazetteer> {
  gazetteerPromise ??= loadGazetteer().catch((error: unknown) => {
    gazetteerPromise = undefined;
    throw error;
  });
  return gazetteerPromise;
}

async function loadGazetteer(): Promise<Gazetteer> {
  const bytes = await promisify(brotliDecompress)(await readFile(GAZETTEER_FILE_URL), {
    chunkSize: DECOMPRESSION_CHUNK_SIZE,
  });
  const data = gazetteerSchema.parse(deserialize(bytes));
  const places = createPlaceTable(data.places);
  return {
    places,
    spatialIndex: buildSpatialIndex(places),
    names: data.names,
    matchNames: createWordMatcher(data.names.words),
    matchRegions: createWordMatcher(data.regionWords),
  };
}

function buildSpatialIndex(places: PlaceTable): KDBush {
  const spatialIndex = new KDBush(places.rowCount);
  for (let index = 0; index < places.rowCount; index++) {
    const { lat, lon } = places.getCoordinates(index);
    spatialIndex.add(lon, lat);
  }
  return spatialIndex.finish();
}
