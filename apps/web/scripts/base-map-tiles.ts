import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { MAX_TILE_ZOOM } from '../src/adapters/map/map-files.ts';
import { unwrapLongitudes } from '../src/adapters/map/unwrap-longitudes.ts';

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

const TILE_OPTIONS = { version: 2, extent: 8192, maxZoom: MAX_TILE_ZOOM, tolerance: 6 };
const INVERSION_MARGIN = 128;
const EMPTY_TILE = { features: [] };

/** Cuts Natural Earth's 1:10m countries into vector tiles, so that a browser fetches one region only. */
export async function writeBaseMapTiles(outputDirectory: string): Promise<void> {
  const atlasUrl = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
  const atlas = JSON.parse(await readFile(atlasUrl, 'utf8')) as Atlas;
  const land = new GeoJSONVT(getLand(atlas), TILE_OPTIONS);
  const borders = new GeoJSONVT(getBorders(atlas), TILE_OPTIONS);

  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      const columnDirectory = path.join(outputDirectory, `${zoom}/${x}`);
      await mkdir(columnDirectory, { recursive: true });
      for (let y = 0; y < 2 ** zoom; y++) {
        // Empty tiles are written too, so that open sea causes no failed request.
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

/** Returns a square larger than the tile, with the polygons of `tile` as its holes. */
function invertTile(tile: GeoJSONVTTile): GeoJSONVTTile {
  const min = -INVERSION_MARGIN;
  const max = TILE_OPTIONS.extent + INVERSION_MARGIN;
  const square: [number, number][] = [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
  const rings = tile.features.flatMap((polygon) => (polygon.type === 1 ? [] : polygon.geometry));
  const holes = rings.map((ring) => ring.toReversed());
  return { features: [{ type: 3, tags: null, geometry: [square, ...holes] }] };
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
