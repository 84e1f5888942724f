import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { PlaceResult } from '@turnout/domain/places/place.ts';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Gazetteer } from '../../features/places/gazetteer/load.ts';
import type { GazetteerPlace } from '../../features/places/gazetteer/place-table.ts';
import { findNearestArea } from '../../features/places/gazetteer/spatial.ts';
import {
  findDominantCity,
  getCountryName,
  isCity,
  joinLabelParts,
  MAX_CITY_DISTANCE_KM,
} from '../../features/places/label-parts.ts';
import { tokenizeText } from '../../features/places/tokenize.ts';
import type { SourcePlace } from './source-place.ts';

/** Leaves room for the city and country within the length limit of a label. */
const MAX_NAME_LENGTH = 100;

export interface ImportedPlace extends PlaceResult {
  nameKey: string;
  population: number;
}

export function toNameKey(name: string): string {
  return tokenizeText(name).join(' ');
}

/** Returns a function that labels a place "Name, City, Country", or gives null for an unusable name. */
export function createLabeller(gazetteer: Gazetteer): (place: SourcePlace) => ImportedPlace | null {
  const cities = listCities(gazetteer);
  const cityIndex = new KDBush(cities.length);
  for (const { lat, lon } of cities) cityIndex.add(lon, lat);
  cityIndex.finish();

  return (place) => {
    const { kind, lat, lon, population, countryCode } = place;
    // The first comma of a label ends its name.
    const name = place.name
      .toWellFormed()
      .normalize()
      .replace(/[\s,\p{Control}]+/gu, ' ')
      .trim();
    const nameKey = toNameKey(name);
    if (!nameKey || name.length > MAX_NAME_LENGTH) return null;

    const country = countryCode
      ? getCountryName(countryCode)
      : getCountry(findNearestArea(gazetteer, place));
    const nearbyCities = around(cityIndex, lon, lat, Infinity, MAX_CITY_DISTANCE_KM)
      .flatMap((index) => cities[index] ?? [])
      .filter((city) => getCountry(city) === country);
    const city = findDominantCity(place, nearbyCities) ?? findNearestArea(gazetteer, place);
    const cityName =
      city && getCountry(city) === country ? splitPlaceLabel(city.label).name : undefined;
    return {
      nameKey,
      label: joinLabelParts([name, cityName, country]),
      kind,
      lat,
      lon,
      population,
    };
  };
}

function listCities({ places }: Gazetteer): GazetteerPlace[] {
  const cities: GazetteerPlace[] = [];
  for (let index = 0; index < places.rowCount; index++) {
    const place = { kind: places.getKind(index), population: places.getPopulation(index) };
    if (isCity(place)) cities.push(places.getPlace(index));
  }
  return cities;
}

function getCountry(place: GazetteerPlace | null): string | undefined {
  return place?.label.slice(place.label.lastIndexOf(',') + 1).trim();
}
