// Fills `public/` in the current directory, an Expo project, with the page template, the icons, the
// fonts and the files that the map loads at run time. Expo serves and exports that directory as it is.
import { statSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  MAX_TILE_ZOOM,
  STYLESHEET_PATH,
  TILES_PATH,
  WORKER_PATH,
} from '../src/adapters/map/map-files.ts';
import { ATLAS_URL, writeBaseMapTiles } from './base-map-tiles.ts';
import { writeWebFonts } from './web-fonts.ts';

const OUTPUT_DIRECTORY = 'public';
const PAGE_FILE = path.join(OUTPUT_DIRECTORY, 'index.html');
const STYLESHEET_SOURCE = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl.css'));
const WORKER_SOURCE = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const TILES_DIRECTORY = path.join(OUTPUT_DIRECTORY, TILES_PATH);
const TILE_INPUTS = [ATLAS_URL, new URL('base-map-tiles.ts', import.meta.url)];

/** Cutting the tiles takes seconds, so it is skipped when the last one is newer than its inputs. */
function areTilesCurrent(): boolean {
  const lastIndex = 2 ** MAX_TILE_ZOOM - 1;
  const lastTile = path.join(TILES_DIRECTORY, `${MAX_TILE_ZOOM}/${lastIndex}/${lastIndex}.pbf`);
  const writtenAtMs = statSync(lastTile, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return TILE_INPUTS.every((input) => statSync(input).mtimeMs < writtenAtMs);
}

await cp(new URL('../static', import.meta.url), OUTPUT_DIRECTORY, { recursive: true });
const fontElements = writeWebFonts(OUTPUT_DIRECTORY);
const template = await readFile(PAGE_FILE, 'utf8');
await writeFile(PAGE_FILE, template.replace('</head>', `${fontElements}</head>`));
await cp(STYLESHEET_SOURCE, path.join(OUTPUT_DIRECTORY, STYLESHEET_PATH));
await cp(WORKER_SOURCE, path.join(OUTPUT_DIRECTORY, WORKER_PATH));
if (!areTilesCurrent()) await writeBaseMapTiles(TILES_DIRECTORY);
