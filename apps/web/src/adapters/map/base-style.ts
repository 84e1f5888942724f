import type { ColorScheme } from '@turnout/client/ui/theme/tokens.ts';
import type { StyleSpecification } from 'maplibre-gl';
import { MAP_COLORS } from './map-colors.ts';
import { MAX_TILE_ZOOM, TILES_PATH } from './map-files.ts';

/** The sea is drawn again over the areas of towns and parks, so that they end at the coast. */
export const SEA_LAYER_ID = 'sea';
export const MIN_AREA_ZOOM = 6;

/** The style used when the server has no `MAP_STYLE_URL`. It needs no other host. */
export function createBaseStyle(scheme: ColorScheme): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  return {
    version: 8,
    sources: {
      atlas: {
        type: 'vector',
        tiles: [`${window.location.origin}${TILES_PATH}/{z}/{x}/{y}.pbf`],
        maxzoom: MAX_TILE_ZOOM,
        attribution: 'GeoNames (CC BY 4.0) · Natural Earth',
      },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      {
        id: 'land',
        type: 'fill',
        source: 'atlas',
        'source-layer': 'land',
        paint: { 'fill-color': colors.land },
      },
      {
        id: SEA_LAYER_ID,
        type: 'fill',
        source: 'atlas',
        'source-layer': 'sea',
        minzoom: MIN_AREA_ZOOM,
        // MapLibre draws a fully opaque fill before every heatmap, whatever the layer order.
        paint: { 'fill-color': colors.water, 'fill-opacity': 0.99 },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'atlas',
        'source-layer': 'borders',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.border },
      },
    ],
  };
}
