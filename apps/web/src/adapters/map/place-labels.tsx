import { useMapLabels } from '@turnout/client/features/places/map-labels.ts';
import { fontFamilies } from '@turnout/client/ui/theme/font-families.ts';
import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { ReactElement } from 'react';
import { MAP_COLORS } from './map-colors.ts';
import { PlaceAreas } from './place-areas.tsx';
import { toPointCollection } from './point-collection.ts';

const IS_PARK: ExpressionSpecification = ['==', ['get', 'kind'], 'park'];
const IS_TOWN: ExpressionSpecification = ['==', ['get', 'kind'], 'town'];
const IS_NEIGHBOURHOOD: ExpressionSpecification = ['==', ['get', 'kind'], 'neighbourhood'];
const IS_CITY: ExpressionSpecification = ['all', IS_TOWN, ['>=', ['get', 'population'], 200_000]];

const NAME_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-sort-key': ['get', 'rank'],
  'text-field': ['get', 'name'],
  'text-font': [fontFamilies.semibold],
  'text-size': ['case', IS_CITY, 16, IS_TOWN, 13, IS_PARK, 12, 11],
  'text-transform': ['case', IS_NEIGHBOURHOOD, 'uppercase', 'none'],
  'text-letter-spacing': ['case', IS_NEIGHBOURHOOD, 0.08, 0],
  'text-max-width': 8,
  'text-padding': 6,
  'text-variable-anchor-offset': ['center', [0, 0], 'top', [0, 2.4], 'bottom', [0, -2.4]],
};

/** Markers are HTML, which label placement cannot see. An invisible glyph reserves the space of each. */
const MARKER_SPACE_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': 'W',
  'text-font': [fontFamilies.semibold],
  'text-size': 30,
  'text-line-height': 1,
  'text-allow-overlap': true,
};

interface PlaceLabelsProps {
  bounds: BoundingBox;
  /** Names move out from under these. */
  markers: Coordinates[];
}

/** Draws the gazetteer's places inside `bounds` over the base style. */
export function PlaceLabels({ bounds, markers }: PlaceLabelsProps): ReactElement {
  const { colors, scheme } = useTheme();
  const mapColors = MAP_COLORS[scheme];
  const places = useMapLabels(bounds);
  const parks = places.filter(({ kind }) => kind === 'park');
  const settlements = places.filter(({ kind }) => kind !== 'park');
  const names = toPointCollection(places, (place, rank) => ({ ...place, rank }));

  return (
    <>
      <PlaceAreas id="settlements" places={settlements} color={mapColors.builtUp} />
      <PlaceAreas id="parks" places={parks} color={mapColors.park} />
      <Source id="names" type="geojson" data={names}>
        <Layer
          id="names"
          type="symbol"
          layout={NAME_LAYOUT}
          paint={{
            'text-color': ['case', IS_TOWN, colors.text, IS_PARK, mapColors.parkText, colors.muted],
            'text-halo-color': mapColors.builtUp,
            'text-halo-width': 1,
          }}
        />
      </Source>
      <Source id="marker-spaces" type="geojson" data={toPointCollection(markers)}>
        <Layer
          id="marker-spaces"
          type="symbol"
          layout={MARKER_SPACE_LAYOUT}
          paint={{ 'text-opacity': 0 }}
        />
      </Source>
    </>
  );
}
