import { POLYLINE_WIDTH } from '@turnout/client/platform/map.ts';
import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { MultiLineString } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { unwrapLongitudes } from './unwrap-longitudes.ts';

export function Polylines({ polylines }: { polylines: Coordinates[][] }): ReactElement {
  const { colors } = useTheme();
  const data = useMemo(() => toMultiLineString(polylines), [polylines]);
  return (
    <Source id="polylines" type="geojson" data={data}>
      <Layer
        id="polylines"
        type="line"
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{ 'line-color': colors.accent, 'line-width': POLYLINE_WIDTH }}
      />
    </Source>
  );
}

function toMultiLineString(polylines: Coordinates[][]): MultiLineString {
  const lines = polylines.map((points) => points.map(({ lat, lon }) => [lon, lat]));
  return { type: 'MultiLineString', coordinates: lines.map(unwrapLongitudes) };
}
