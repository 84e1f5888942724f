import { init, use as registerExtensions } from 'echarts/core';
// Metro does not tree-shake `echarts/charts`. These entry points register one part each.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import { useEffect, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import type { LineChartProps } from '../../platform/chart.ts';
import { useTheme } from '../theme/theme.ts';
import { buildLineChartOption } from './line-chart-option.ts';

type ChartElement = NonNullable<Parameters<typeof init>[0]>;

/** The view and renderer of @wuba/react-native-echarts, which each platform imports differently. */
interface ChartBackend {
  SvgChart: ComponentType<{ ref: Ref<ChartElement>; handleGesture: boolean }>;
  SVGRenderer: Parameters<typeof registerExtensions>[0];
}

export function createLineChart({
  SvgChart,
  SVGRenderer,
}: ChartBackend): ComponentType<LineChartProps> {
  registerExtensions(SVGRenderer);

  return function LineChart({
    width,
    height,
    points,
    startMs,
    endMs,
  }: LineChartProps): ReactElement {
    const { colors } = useTheme();
    const elementRef = useRef<ChartElement>(null);
    useEffect(() => {
      const chart = init(elementRef.current, null, { renderer: 'svg', width, height });
      chart.setOption(buildLineChartOption({ points, startMs, endMs }, colors));
      return () => chart.dispose();
    }, [width, height, points, startMs, endMs, colors]);
    // The chart takes no gestures, so that a drag across it scrolls the screen.
    return <SvgChart ref={elementRef} handleGesture={false} />;
  };
}
