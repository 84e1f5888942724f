import { GAZETTEER_KINDS } from '@turnout/domain/places/place.ts';
import {
  COORDINATE_SCALE,
  type GazetteerData,
} from '../../src/features/places/gazetteer/format.ts';
import { encodeStringList } from '../../src/features/places/gazetteer/string-list.ts';
import { encodeWordIndex } from '../../src/features/places/gazetteer/word-index.ts';
import { tokenizeText } from '../../src/features/places/tokenize.ts';
import type { LabelledPlace } from './labels.ts';

/** The aliases of smaller places are mostly transliterations, and would double the file. */
const MIN_ALIAS_POPULATION = 15_000;

/** Machine transliterations (lower case) and IATA codes, except the one that people type. */
const GENERATED_ALIAS_PATTERN = /^[a-z]|^(?!NYC)[A-Z]{3}$/;

export function encodeGazetteer(places: LabelledPlace[]): GazetteerData {
  const regionTexts = [...new Set(places.map(({ regionText }) => regionText))];
  const regionIndexes = new Map(regionTexts.map((text, index) => [text, index]));
  const aliases = places.flatMap((place, placeIndex) =>
    tokenizeAliases(place).map((words) => ({ words, placeIndex })),
  );
  const names = [
    ...places.map(({ name }) => tokenizeText(name)),
    ...aliases.map(({ words }) => words),
  ];

  return {
    places: {
      labels: encodeStringList(places.map(({ label }) => label)),
      latitudes: Int32Array.from(places, ({ lat }) => Math.round(lat * COORDINATE_SCALE)),
      longitudes: Int32Array.from(places, ({ lon }) => Math.round(lon * COORDINATE_SCALE)),
      populations: Uint32Array.from(places, ({ population }) => population),
      kinds: Uint8Array.from(places, ({ kind }) => GAZETTEER_KINDS.indexOf(kind)),
      regionIndexes: Uint32Array.from(places, (place) => regionIndexes.get(place.regionText) ?? 0),
    },
    names: {
      words: encodeWordIndex(names),
      wordCounts: Uint8Array.from(names, (words) => words.length),
      aliasPlaceIndexes: Uint32Array.from(aliases, ({ placeIndex }) => placeIndex),
    },
    regionWords: encodeWordIndex(regionTexts.map(tokenizeText)),
  };
}

/** The words of each distinct alias. "St" and "Saint" are aliases of each other. */
function tokenizeAliases({ name, aliases, population }: LabelledPlace): string[][] {
  const normalizedName = tokenizeText(name).join(' ');
  const normalizedAliases = new Set([
    normalizedName.replace(/\bst\b/, 'saint'),
    normalizedName.replace(/\bsaint\b/, 'st'),
    ...(population >= MIN_ALIAS_POPULATION ? aliases : [])
      .filter((alias) => !GENERATED_ALIAS_PATTERN.test(alias))
      .map((alias) => tokenizeText(alias).join(' ')),
  ]);
  return [...normalizedAliases]
    .filter((alias) => alias !== '' && alias !== normalizedName)
    .map((alias) => alias.split(' '));
}
