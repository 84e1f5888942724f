import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';

/** A place as a file gives it. A reader yields null for a record of any other kind. */
export interface SourcePlace extends Coordinates {
  name: string;
  kind: PlaceKind;
  /** 0 when unknown. */
  population: number;
  countryCode?: string;
}

/** Population only affects ranking, so free text such as "about 300" counts as unknown. */
export function parsePopulation(text = ''): number {
  return /^\d{1,9}$/.test(text) ? Number(text) : 0;
}
