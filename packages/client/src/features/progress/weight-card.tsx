import type { WeightEntry } from '@turnout/domain/progress/weight.ts';
import { formatWeight, formatWeightChange, toWeightAmount } from '@turnout/domain/units/weight.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useMemo, useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { LineChart } from '../../ui/chart/line-chart.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { toWeightDate } from './weights.ts';

const RANGE_OPTIONS = [30, 90, 365].map((value) => ({ value, label: `${value} days` }));

/** The latest weight, and the trend over a chosen range. `entries` are newest first. */
export function WeightCard({ entries }: { entries: WeightEntry[] }): ReactElement | null {
  const { units } = useMe();
  const [dayCount, setDayCount] = useState(30);
  const today = toWeightDate(useNow());
  const startDate = toWeightDate(subDays(parseISO(today), dayCount - 1));
  const entriesInRange = useEntriesSince(entries, startDate);
  const points = useMemo(() => toPoints(entriesInRange, units), [entriesInRange, units]);
  const [latestEntry] = entries;
  if (!latestEntry) return null;

  const trend = `${describeTrend(entriesInRange, units)} in the last ${dayCount} days`;
  return (
    <Card>
      <Stack>
        <Text variant="title">{formatWeight(latestEntry.kg, units)}</Text>
        <Text variant="detail" color="muted">
          {trend}
        </Text>
      </Stack>
      {points.length > 0 && (
        <LineChart
          description={`Weight chart. ${trend}. ${describeExtremes(entriesInRange, units)}.`}
          points={points}
          startMs={parseISO(startDate).getTime()}
          // After travelling west, the latest entry can be dated tomorrow.
          endMs={Math.max(parseISO(today).getTime(), parseISO(latestEntry.date).getTime())}
        />
      )}
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}

/** Oldest first. The result is memoised, since new points redraw the chart. */
function useEntriesSince(entries: WeightEntry[], startDate: string): WeightEntry[] {
  return useMemo(
    () => entries.filter(({ date }) => date >= startDate).reverse(),
    [entries, startDate],
  );
}

function toPoints(entries: WeightEntry[], units: Units): [number, number][] {
  return entries.map(({ date, kg }) => [parseISO(date).getTime(), toWeightAmount(kg, units)]);
}

function describeTrend(oldestFirst: WeightEntry[], units: Units): string {
  const [first, last] = [oldestFirst.at(0), oldestFirst.at(-1)];
  if (!first || !last) return 'No entries';
  return first === last ? 'One entry' : formatWeightChange(first.kg, last.kg, units);
}

function describeExtremes(entries: WeightEntry[], units: Units): string {
  const values = entries.map((entry) => entry.kg);
  const lowest = formatWeight(Math.min(...values), units);
  return `Lowest ${lowest}, highest ${formatWeight(Math.max(...values), units)}`;
}
