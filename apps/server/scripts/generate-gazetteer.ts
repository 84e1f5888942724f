import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { brotliCompressSync } from 'node:zlib';
import { GAZETTEER_FILE_URL } from '../src/features/places/gazetteer/format.ts';
import { encodeGazetteer } from './gazetteer/encode.ts';
import { labelPlaces } from './gazetteer/labels.ts';
import { downloadGeoNames, readPlaceList, type SourcePlace } from './gazetteer/sources.ts';

/** A park gets its map label at the same zoom level as a town of this population. */
const PARK_PROMINENCE = 20_000;

function getProminence({ kind, population }: SourcePlace): number {
  return kind === 'park' ? PARK_PROMINENCE : population;
}

const places = [
  ...downloadGeoNames(),
  ...readPlaceList('parks.tsv', 'park'),
  ...readPlaceList('neighbourhoods.tsv', 'neighbourhood'),
].sort((left, right) => getProminence(right) - getProminence(left));

const compressedBytes = brotliCompressSync(serialize(encodeGazetteer(labelPlaces(places))));
writeFileSync(GAZETTEER_FILE_URL, compressedBytes);
console.log(`Wrote ${places.length} places in ${compressedBytes.length} bytes.`);
