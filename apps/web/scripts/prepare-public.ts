// Fills `public/` in the current directory, an Expo project, with the page template, the icons and
// the files that the map loads at run time. Expo serves and exports that directory as it is.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { TILES_PATH, WORKER_PATH } from '../src/adapters/map/map-files.ts';
import { writeBaseMapTiles } from './base-map-tiles.ts';

const OUTPUT_DIRECTORY = 'public';
const WORKER_SOURCE = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));

await cp(new URL('../static', import.meta.url), OUTPUT_DIRECTORY, { recursive: true });
await cp(WORKER_SOURCE, path.join(OUTPUT_DIRECTORY, WORKER_PATH));
await writeBaseMapTiles(path.join(OUTPUT_DIRECTORY, TILES_PATH));
