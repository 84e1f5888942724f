import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import polygonClipping, { type Ring } from 'polygon-clipping';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { MAX_TILE_ZOOM } from '../src/adapters/map/map-files.ts';
import { unwrapLongitudes } from '../src/adapters/map/unwrap-longitudes.ts';

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

export const ATLAS_URL = new URL(import.meta.resolve('world-atlas/countries-10m.json'));

const TILE_OPTIONS = { version: 2, extent: 8192, buffer: 64, maxZoom: MAX_TILE_ZOOM, tolerance: 6 };
const POLYGON_TYPE = 3;
const EMPTY_TILE = { features: [] };

/** Cuts Natural Earth's 1:10m countries into vector tiles, so that a browser fetches one region only. */
export async function writeBaseMapTiles(outputDirectory: string): Promise<void> {
  const atlas = JSON.parse(await readFile(ATLAS_URL, 'utf8')) as Atlas;
  const land = new GeoJSONVT(getLand(atlas), TILE_OPTIONS);
  const borders = new GeoJSONVT(getBorders(atlas), TILE_OPTIONS);

  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      const columnDirectory = path.join(outputDirectory, `${zoom}/${x}`);
      await mkdir(columnDirectory, { recursive: true });
      for (let y = 0; y < 2 ** zoom; y++) {
        // Empty tiles are written too, so that no request fails.
        const landTile = land.getTile(zoom, x, y) ?? EMPTY_TILE;
        const layers = {
          land: landTile,
          sea: zoom === MAX_TILE_ZOOM ? invertTile(landTile) : EMPTY_TILE,
          borders: borders.getTile(zoom, x, y) ?? EMPTY_TILE,
        };
        await writeFile(
          path.join(columnDirectory, `${y}.pbf`),
          fromGeojsonVt(layers, TILE_OPTIONS),
        );
      }
    }
  }
}

/** Returns the part of the tile that its polygons do not cover. */
function invertTile(tile: GeoJSONVTTile): GeoJSONVTTile {
  const min = -TILE_OPTIONS.buffer;
  const max = TILE_OPTIONS.extent + TILE_OPTIONS.buffer;
  const square: Ring = [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
  ];
  const rings = tile.features.flatMap((shape) =>
    shape.type === POLYGON_TYPE ? shape.geometry : [],
  );
  // Exclusive or, because a ring inside another ring is a lake.
  const polygons = polygonClipping.xor([square], ...rings.map((ring) => [ring]));
  const geometry = polygons
    .flat()
    .map((ring): Ring => ring.map(([x, y]) => [Math.round(x), Math.round(y)]));
  return geometry.length > 0
    ? { features: [{ type: POLYGON_TYPE, tags: null, geometry }] }
    : EMPTY_TILE;
}

function getLand(atlas: Atlas): MultiPolygon {
  const polygons = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(toPlanarRing)) };
}

function getBorders(atlas: Atlas): MultiLineString {
  const { coordinates } = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  return { type: 'MultiLineString', coordinates: coordinates.map(unwrapLongitudes) };
}

/** The atlas is spherical. On a plane, Antarctica's ring ends 360° from its start and closes at the pole. */
function toPlanarRing(sphericalRing: Position[]): Position[] {
  const ring = unwrapLongitudes(sphericalRing);
  const [startLon = 0, startLat = 0] = ring.at(0) ?? [];
  const [endLon = 0] = ring.at(-1) ?? [];
  if (Math.abs(endLon - startLon) < 180) return ring;
  return [...ring, [endLon, -90], [startLon, -90], [startLon, startLat]];
}
