import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { FeatureCollection, GeoJsonProperties } from 'geojson';

export function toPointCollection<Item extends Coordinates>(
  items: Item[],
  getProperties: (item: Item, index: number) => GeoJsonProperties = () => null,
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: items.map((item, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      properties: getProperties(item, index),
    })),
  };
}
