import { createLineChart } from '@turnout/client/ui/chart/create-line-chart.tsx';
// Only the package's root resolves to its browser implementation.
import { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';

export const LineChart = createLineChart({ SvgChart, SVGRenderer });
