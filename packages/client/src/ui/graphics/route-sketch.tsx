import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computePaddedBounds } from '@turnout/domain/geo/extent.ts';
import { computeOffset } from '@turnout/domain/geo/offset.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useActivityStyle } from '../theme/activity-style.ts';
import { radius, sizes } from '../theme/tokens.ts';

const FADED_OPACITY = 0.25;
const SKETCH_SIZES = {
  tile: { width: sizes.control, height: sizes.control, strokeWidth: 2 },
  wide: { width: '100%', height: sizes.mapPreview, strokeWidth: 4 },
} as const;

interface RouteSketchProps {
  /** Together with `fadedLines`, must hold at least one point. */
  lines: Coordinates[][];
  /** Drawn faintly behind `lines`. */
  fadedLines?: Coordinates[][];
  activity: Activity;
  size: keyof typeof SKETCH_SIZES;
}

/** The shape of a route with no map behind it, which is cheap enough for every row of a list. */
export function RouteSketch({
  lines,
  fadedLines = [],
  activity,
  size,
}: RouteSketchProps): ReactElement {
  const { solid, tint } = useActivityStyle(activity);
  const { width, height, strokeWidth } = SKETCH_SIZES[size];
  const allLines = [...fadedLines, ...lines];
  const { west, south, east, north } = computePaddedBounds(allLines.flat());

  function toSvgPoint(point: Coordinates): string {
    const { eastM, northM } = computeOffset({ lat: north, lon: west }, point);
    return `${Math.round(eastM)} ${Math.round(-northM)}`;
  }

  return (
    <View
      role="img"
      aria-label="Route"
      style={{ width, height, borderRadius: radius.control, backgroundColor: tint }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${toSvgPoint({ lat: south, lon: east })}`}>
        {allLines.map((line, index) => (
          <Polyline
            key={index}
            points={line.map(toSvgPoint).join(' ')}
            fill="none"
            stroke={solid}
            strokeOpacity={index < fadedLines.length ? FADED_OPACITY : 1}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </View>
  );
}
