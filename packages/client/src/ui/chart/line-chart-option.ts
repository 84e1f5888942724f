import { format } from 'date-fns/format';
import type { LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { LineChartProps } from '../../platform/chart.ts';
import { space, typography, type Colors } from '../theme/tokens.ts';

/** With more points than this, their dots would merge into a thick line. */
const MAX_DOTTED_POINT_COUNT = 31;
/** Where the time axis is labelled, as fractions of its length. */
const LABEL_FRACTIONS = [1 / 8, 3 / 8, 5 / 8, 7 / 8];

export function buildLineChartOption(
  { points, startMs, endMs }: Omit<LineChartProps, 'width' | 'height'>,
  colors: Colors,
): ComposeOption<LineSeriesOption | GridComponentOption> {
  const { fontFamily, fontSize } = typography.caption;
  const axisLabel = { color: colors.muted, fontFamily, fontSize };
  return {
    animation: false,
    grid: { top: space.sm, right: space.sm, bottom: space.xl, left: space.xxl },
    xAxis: {
      type: 'time',
      min: startMs,
      max: endMs,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...axisLabel,
        customValues: LABEL_FRACTIONS.map((fraction) => startMs + fraction * (endMs - startMs)),
        formatter: (timeMs: number) => format(timeMs, 'd MMM'),
      },
    },
    yAxis: {
      type: 'value',
      scale: true,
      splitNumber: 3,
      minInterval: 1,
      axisLabel,
      splitLine: { lineStyle: { color: colors.border } },
    },
    series: {
      type: 'line',
      data: points,
      color: colors.accent,
      silent: true,
      symbol: 'circle',
      symbolSize: 6,
      showSymbol: points.length <= MAX_DOTTED_POINT_COUNT,
      areaStyle: { opacity: 0.1 },
    },
  };
}
