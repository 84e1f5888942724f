import { expect, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createPhonePlatform } from '../../../apps/phone/src/platform.ts';

test('the chart draws its axis with react-native-svg', async () => {
  const LineChart = await createPhonePlatform('https://turnout.example').loadLineChart();
  const [startMs, endMs] = [Date.parse('2027-03-01'), Date.parse('2027-03-30')];
  const points = [
    [startMs, 180],
    [endMs, 177],
  ];

  await render(
    <LineChart width={320} height={168} points={points} startMs={startMs} endMs={endMs} />,
  );

  await waitFor(() => {
    const spans = screen.container.queryAll((element) => element.type === 'RNSVGTSpan');
    expect(spans.map((span) => span.props.content)).toEqual(expect.arrayContaining(['177', '180']));
  });
});
