import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';
import { listPossibleValues } from '../../core/formatted-number.ts';

const MAX_POPULATION = 999_999_999;

/** A place as a file gives it. A reader yields null for a record of any other kind. */
export interface SourcePlace extends Coordinates {
  name: string;
  kind: PlaceKind;
  /** 0 when unknown. */
  population: number;
  countryCode?: string;
}

/** Null unless `text` is empty or a whole number. A count has no fraction, so "12,000" is not 12. */
export function parsePopulation(text = ''): number | null {
  const population = Math.max(...listPossibleValues(text));
  return Number.isInteger(population) && population <= MAX_POPULATION ? population : null;
}
