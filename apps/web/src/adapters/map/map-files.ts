// `scripts/prepare-public.ts` writes these files, and the map requests them from the page's origin.
export const WORKER_PATH = '/map/maplibre-gl-worker.mjs';
export const STYLESHEET_PATH = '/map/maplibre-gl.css';
export const TILES_PATH = '/map/tiles';

/** Tiles at this zoom hold the source data's full precision. MapLibre scales them beyond it. */
export const MAX_TILE_ZOOM = 4;
