import {
  findDominantCity,
  getCountryName,
  isCity,
  joinLabelParts,
} from '../../src/features/places/label-parts.ts';
import type { SourcePlace } from './sources.ts';

/** Countries whose addresses always name the state. */
const STATE_COUNTRY_CODES = new Set(['US', 'CA', 'AU']);
const COUNTRY_ALIASES: Record<string, string> = { GB: 'UK', US: 'USA', AE: 'UAE' };

export interface LabelledPlace extends SourcePlace {
  label: string;
  /** Every word that may qualify the name in a search, whether or not the label shows it. */
  regionText: string;
}

/** `places` must be sorted by prominence: of two namesakes, the first gets the shorter label. */
export function labelPlaces(places: SourcePlace[]): LabelledPlace[] {
  const citiesByCountry = Map.groupBy(places.filter(isCity), ({ countryCode }) => countryCode);
  const usedLabels = new Set<string>();

  return places.map((place) => {
    const { name, county, countryCode } = place;
    const dominantCity = findDominantCity(place, citiesByCountry.get(countryCode) ?? []);
    const city = place.city ?? dominantCity?.name;
    const state = place.state ?? dominantCity?.state;
    const stateCode = place.stateCode ?? dominantCity?.stateCode;
    const country = getCountryName(countryCode);

    const labelCity = place.kind === 'town' ? undefined : city;
    const labelState = STATE_COUNTRY_CODES.has(countryCode) ? state : undefined;
    const shortLabels = [
      joinLabelParts([name, labelCity ?? labelState, country]),
      joinLabelParts([name, labelCity, state, country]),
    ];
    const label =
      shortLabels.find((shortLabel) => !usedLabels.has(shortLabel)) ??
      joinLabelParts([name, labelCity ?? county, state, country]);
    shortLabels.forEach((shortLabel) => usedLabels.add(shortLabel));

    const countryAlias = COUNTRY_ALIASES[countryCode];
    const regionText = joinLabelParts([city, county, state, stateCode, country, countryAlias]);
    return { ...place, label, regionText };
  });
}
