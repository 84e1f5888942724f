import type { Activity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useActivityStyle } from '../theme/activity-style.ts';

const PLOT_HEIGHT = 112;
const VIEW_BOX_WIDTH = 1000;
const STROKE_WIDTH = 2;

interface AreaChartProps {
  /** The accessible name. */
  label: string;
  /** A few hundred `[x, y]` at most, with `x` rising to above 0. */
  points: [number, number][];
  /** The smallest range of the vertical axis, so that noise on a flat line stays small. */
  minRangeY: number;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  activity: Activity;
}

/** A static profile, which needs no chart library. */
export function AreaChart({
  label,
  points,
  minRangeY,
  formatX,
  formatY,
  activity,
}: AreaChartProps): ReactElement {
  const { solid, tint } = useActivityStyle(activity);
  const values = points.map(([, y]) => y);
  const minY = Math.min(...values);
  const maxY = Math.max(...values, minY + minRangeY);
  const [firstX = 0, maxX = 1] = [points[0]?.[0], points.at(-1)?.[0]];

  function toSvgPoint([x, y]: [number, number]): string {
    const top = STROKE_WIDTH + ((maxY - y) / (maxY - minY)) * (PLOT_HEIGHT - 2 * STROKE_WIDTH);
    return `${((x / maxX) * VIEW_BOX_WIDTH).toFixed(1)} ${top.toFixed(1)}`;
  }

  const line = points.map(toSvgPoint).join(' ');
  return (
    <Row accessible role="img" aria-label={label} align="flex-start">
      <Stack justify="space-between" align="flex-end" style={{ height: PLOT_HEIGHT }}>
        <AxisLabel text={formatY(maxY)} />
        <AxisLabel text={formatY(minY)} />
      </Stack>
      <Stack flex gap="xs">
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${PLOT_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Polygon
            points={`${toSvgPoint([firstX, minY])} ${line} ${toSvgPoint([maxX, minY])}`}
            fill={tint}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={solid}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        <Row justify="space-between">
          <AxisLabel text="0" />
          <AxisLabel text={formatX(maxX)} />
        </Row>
      </Stack>
    </Row>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
