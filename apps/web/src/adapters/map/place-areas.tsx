import { toRadians } from '@turnout/domain/geo/angles.ts';
import type { MapLabel } from '@turnout/domain/places/place.ts';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { ReactElement } from 'react';
import { MIN_AREA_ZOOM, SEA_LAYER_ID } from './base-style.ts';
import { toPointCollection } from './point-collection.ts';

const PARK_RADIUS_M = 380;
const MIN_SETTLEMENT_RADIUS_M = 800;
const PEOPLE_PER_SQUARE_KM = 5000;

const REFERENCE_ZOOM = 22;
const EQUATOR_PIXELS_PER_METER = (512 * 2 ** REFERENCE_ZOOM) / 40_075_017;

/** A heatmap kernel falls to `EDGE_DENSITY` at `1 / KERNEL_SCALE` of its radius. */
const EDGE_DENSITY = 0.1;
const KERNEL_SCALE = 1.8;

interface PlaceAreasProps {
  id: string;
  places: MapLabel[];
  color: string;
}

/**
 * The gazetteer holds points only, so each place gets a disc of a typical size. A heatmap cut off at
 * one density merges neighbouring discs into one shape.
 */
export function PlaceAreas({ id, places, color }: PlaceAreasProps): ReactElement {
  const data = toPointCollection(places, (place) => ({ radius: getKernelRadiusPx(place) }));
  return (
    // A disc is drawn only while the tile that holds its centre is visible, so tiles stay large.
    <Source id={id} type="geojson" data={data} maxzoom={8}>
      <Layer
        id={id}
        type="heatmap"
        beforeId={SEA_LAYER_ID}
        minzoom={MIN_AREA_ZOOM}
        paint={{
          'heatmap-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            0,
            REFERENCE_ZOOM,
            ['get', 'radius'],
          ],
          'heatmap-color': [
            'interpolate',
            ['linear'],
            ['heatmap-density'],
            EDGE_DENSITY * 0.8,
            `${color}00`,
            EDGE_DENSITY * 1.2,
            color,
          ],
        }}
      />
    </Source>
  );
}

/** At `REFERENCE_ZOOM`. */
function getKernelRadiusPx(place: MapLabel): number {
  const pixelsPerMeter = EQUATOR_PIXELS_PER_METER / Math.cos(toRadians(place.lat));
  return getRadiusM(place) * KERNEL_SCALE * pixelsPerMeter;
}

function getRadiusM({ kind, population }: MapLabel): number {
  if (kind === 'park') return PARK_RADIUS_M;
  const radiusKm = Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return Math.max(radiusKm * 1000, MIN_SETTLEMENT_RADIUS_M);
}
