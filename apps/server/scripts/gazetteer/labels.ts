import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import type { SourcePlace } from './sources.ts';

const MIN_CITY_POPULATION = 20_000;
const MAX_CITY_DISTANCE_KM = 25;

/** Countries whose addresses always name the state. */
const STATE_COUNTRY_CODES = new Set(['US', 'CA', 'AU']);
const SHORT_COUNTRY_NAMES: Record<string, string> = { HK: 'Hong Kong', MO: 'Macao' };
const COUNTRY_ALIASES: Record<string, string> = { GB: 'UK', US: 'USA', AE: 'UAE' };

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export interface LabelledPlace extends SourcePlace {
  label: string;
  /** Every word that may qualify the name in a search, whether or not the label shows it. */
  regionText: string;
}

/** `places` must be sorted by prominence: of two namesakes, the first gets the shorter label. */
export function labelPlaces(places: SourcePlace[]): LabelledPlace[] {
  const citiesByCountry = Map.groupBy(
    places.filter(({ kind, population }) => kind === 'town' && population >= MIN_CITY_POPULATION),
    ({ countryCode }) => countryCode,
  );
  const usedLabels = new Set<string>();

  return places.map((place) => {
    const { name, county, countryCode } = place;
    const dominantCity = findDominantCity(place, citiesByCountry.get(countryCode) ?? []);
    const city = place.city ?? dominantCity?.name;
    const state = place.state ?? dominantCity?.state;
    const stateCode = place.stateCode ?? dominantCity?.stateCode;
    const country = SHORT_COUNTRY_NAMES[countryCode] ?? countryNames.of(countryCode);

    const labelCity = place.kind === 'town' ? undefined : city;
    const labelState = STATE_COUNTRY_CODES.has(countryCode) ? state : undefined;
    const shortLabels = [
      joinParts([name, labelCity ?? labelState, country]),
      joinParts([name, labelCity, state, country]),
    ];
    const label =
      shortLabels.find((shortLabel) => !usedLabels.has(shortLabel)) ??
      joinParts([name, labelCity ?? county, state, country]);
    shortLabels.forEach((shortLabel) => usedLabels.add(shortLabel));

    const countryAlias = COUNTRY_ALIASES[countryCode];
    const regionText = joinParts([city, county, state, stateCode, country, countryAlias]);
    return { ...place, label, regionText };
  });
}

/** The nearest town is usually a suburb, so distance is weighed against population. */
function findDominantCity(place: SourcePlace, cities: SourcePlace[]): SourcePlace | undefined {
  let dominantCity: SourcePlace | undefined;
  let lowestCost = Infinity;
  for (const city of cities) {
    const distanceKm = computeDistanceM(place, city) / 1000;
    const cost = (distanceKm + 2) / Math.sqrt(city.population);
    const isCandidate = distanceKm <= MAX_CITY_DISTANCE_KM && city.population > place.population;
    if (isCandidate && cost < lowestCost) {
      dominantCity = city;
      lowestCost = cost;
    }
  }
  return dominantCity;
}

function joinParts(parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}
