import { createLineChart } from '@turnout/client/ui/chart/create-line-chart.tsx';
// The package's root would also import Skia on a phone.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';

export const LineChart = createLineChart({ SvgChart, SVGRenderer });
