import { pipeline, type Readable } from 'node:stream';
import { pointOnFeature } from '@turf/point-on-feature';
import { coordinatesSchema, type Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { PlaceKind } from '@turnout/domain/places/place.ts';
import { noop } from 'es-toolkit/function';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray, type StreamArrayItem } from 'stream-json/streamers/stream-array.js';
import { z } from 'zod';
import { parsePopulation, type SourcePlace } from './source-place.ts';

const TAG_RULES: { key: string; values: string[]; kind: PlaceKind }[] = [
  {
    key: 'leisure',
    values: ['park', 'garden', 'common', 'nature_reserve', 'recreation_ground'],
    kind: 'park',
  },
  { key: 'landuse', values: ['recreation_ground', 'village_green'], kind: 'park' },
  {
    key: 'leisure',
    values: ['pitch', 'track', 'stadium', 'golf_course', 'swimming_pool'],
    kind: 'venue',
  },
  { key: 'leisure', values: ['sports_centre', 'sports_hall', 'fitness_centre'], kind: 'venue' },
  { key: 'place', values: ['suburb', 'quarter', 'neighbourhood'], kind: 'neighbourhood' },
  { key: 'place', values: ['town', 'village', 'hamlet'], kind: 'town' },
];

const HSTORE_PAIR = /"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g;

const propertiesSchema = z.record(z.string(), z.unknown());
const featureSchema = z.object({
  properties: propertiesSchema.nullish(),
  geometry: z.unknown().optional(),
});

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema).min(1);
const polygonSchema = z.array(lineSchema).min(1);
const simpleGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: polygonSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);
const geometrySchema = simpleGeometrySchema.or(
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
);

/** Reads a FeatureCollection, holding one feature in memory at a time. */
export async function* readOpenStreetMap(text: Readable): AsyncGenerator<SourcePlace | null> {
  for await (const { key, value } of readFeatures(text)) yield parseFeature(value, key + 1);
}

async function* readFeatures(text: Readable): AsyncGenerator<StreamArrayItem> {
  // A failure of any stream destroys the last one, so iterating throws it.
  const features: AsyncIterable<StreamArrayItem> = pipeline(
    text,
    pick.withParserAsStream({ filter: 'features', streamValues: false }),
    streamArray.asStream(),
    noop,
  );
  try {
    yield* features;
  } catch (cause) {
    throw new Error('The file is cut off, or is not one GeoJSON FeatureCollection', { cause });
  }
}

function parseFeature(value: unknown, featureNumber: number): SourcePlace | null {
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) throw new Error(`Feature ${featureNumber} is not a GeoJSON feature`);
  const tags = readTags(feature.properties ?? {});
  const name = tags.get('name');
  const rule = TAG_RULES.find(({ key, values }) => values.includes(tags.get(key) ?? ''));
  if (!name || !rule || !feature.geometry || tags.get('access') === 'private') return null;

  const coordinates = findPoint(feature.geometry);
  if (!coordinates) {
    throw new Error(
      `Feature ${featureNumber} (${name}) has no valid geometry in WGS 84 longitude and latitude`,
    );
  }
  // The tag can be free text, such as "about 300", and only affects ranking.
  const population = parsePopulation(tags.get('population')) ?? 0;
  return { name, kind: rule.kind, ...coordinates, population };
}

/** Osmium and Overpass Turbo write tags as properties, others under `tags`, and GDAL as hstore. */
function readTags(properties: Record<string, unknown>): Map<string, string> {
  const hstore = typeof properties.other_tags === 'string' ? properties.other_tags : '';
  const tags = new Map<string, string>();
  for (const [, key = '', value = ''] of hstore.matchAll(HSTORE_PAIR)) {
    tags.set(key, value.replace(/\\(.)/g, '$1'));
  }
  const nestedTags = typeof properties.tags === 'object' ? properties.tags : null;
  for (const [key, value] of Object.entries({ ...properties, ...nestedTags })) {
    if (typeof value === 'string') tags.set(key, value.trim());
  }
  return tags;
}

/** A point on the geometry. The centre of a curved park's outline can lie outside it. */
function findPoint(geometry: unknown): Coordinates | undefined {
  try {
    const shape = geometrySchema.parse(geometry);
    const [part] = shape.type === 'GeometryCollection' ? shape.geometries : [shape];
    const [lon, lat] = part ? pointOnFeature(part).geometry.coordinates : [];
    return coordinatesSchema.parse({ lat, lon });
  } catch {
    return undefined;
  }
}
