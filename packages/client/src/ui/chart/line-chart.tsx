import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LineChartProps } from '../../platform/chart.ts';
import { usePlatform } from '../../platform/context.ts';
import { createLibraryQuery } from '../query/library-query.ts';
import { Text } from '../text.tsx';
import { sizes } from '../theme/tokens.ts';

interface LazyLineChartProps extends Omit<LineChartProps, 'width' | 'height'> {
  /** The text equivalent. It is also shown when the chart's code cannot be loaded. */
  description: string;
}

/** Fills its parent's width. The charting library is loaded on first use. */
export function LineChart({ description, ...props }: LazyLineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { data: Chart, isError } = useQuery(
    createLibraryQuery('line-chart', usePlatform().loadLineChart),
  );

  if (isError) return <Text color="muted">{description}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: sizes.chart, overflow: 'hidden' }}
    >
      {Chart && width > 0 && <Chart {...props} width={width} height={sizes.chart} />}
    </View>
  );
}
