import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { GAZETTEER_KINDS, type GazetteerKind, type Place } from '@turnout/domain/places/place.ts';
import { COORDINATE_SCALE, type GazetteerData } from './format.ts';
import { createStringReader } from './string-list.ts';

export interface GazetteerPlace extends Place {
  kind: GazetteerKind;
  /** 0 when unknown. */
  population: number;
}

/** Row access to the place columns. Only `getPlace` decodes text. */
export interface PlaceTable {
  rowCount: number;
  getCoordinates: (index: number) => Coordinates;
  getKind: (index: number) => GazetteerKind;
  getPopulation: (index: number) => number;
  getRegionIndex: (index: number) => number;
  getPlace: (index: number) => GazetteerPlace;
}

export function createPlaceTable(columns: GazetteerData['places']): PlaceTable {
  const readLabel = createStringReader(columns.labels);
  const table: PlaceTable = {
    rowCount: columns.kinds.length,
    getCoordinates: (index) => ({
      lat: (columns.latitudes[index] ?? 0) / COORDINATE_SCALE,
      lon: (columns.longitudes[index] ?? 0) / COORDINATE_SCALE,
    }),
    getKind: (index) => GAZETTEER_KINDS[columns.kinds[index] ?? 0] ?? 'town',
    getPopulation: (index) => columns.populations[index] ?? 0,
    getRegionIndex: (index) => columns.regionIndexes[index] ?? 0,
    getPlace: (index) => ({
      label: readLabel(index),
      ...table.getCoordinates(index),
      kind: table.getKind(index),
      population: table.getPopulation(index),
    }),
  };
  return table;
}
