import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';

const MIN_CITY_POPULATION = 20_000;
export const MAX_CITY_DISTANCE_KM = 25;

const SHORT_COUNTRY_NAMES: Record<string, string> = { HK: 'Hong Kong', MO: 'Macao' };

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

interface PopulatedPoint extends Coordinates {
  population: number;
}

export function getCountryName(countryCode: string): string | undefined {
  return SHORT_COUNTRY_NAMES[countryCode] ?? countryNames.of(countryCode);
}

/** True for a town that is large enough to appear in the labels of the places around it. */
export function isCity({ kind, population }: { kind: PlaceKind; population: number }): boolean {
  return kind === 'town' && population >= MIN_CITY_POPULATION;
}

/** The nearest town is usually a suburb, so distance is weighed against population. */
export function findDominantCity<City extends PopulatedPoint>(
  place: PopulatedPoint,
  cities: City[],
): City | undefined {
  let dominantCity: City | undefined;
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

export function joinLabelParts(parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}
