import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { usePlatform } from '../../platform/context.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import type { Option } from '../../ui/controls/option.ts';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { useApplyUnsentActivities } from '../activities/unsent-activities.ts';
import { PeriodTotals } from './period-totals.tsx';
import {
  getPeriodWindow,
  toActivityTotal,
  type PeriodSelection,
  type PeriodUnit,
} from './periods.ts';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all', label: 'All time' },
];

export function TotalsCard(): ReactElement {
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'week', periodsAgo: 0 });
  const { unit, periodsAgo } = selection;
  const firstWeekday = usePlatform().getFirstWeekday();
  const periodWindow = getPeriodWindow(selection, { now: useNow(), firstWeekday });
  const { boundaries, label } = periodWindow;
  const query = useApiQuery('listActivityTotals', {
    query: { boundaries: boundaries.map((boundary) => boundary.toISOString()).join() },
  });
  const applyUnsentActivities = useApplyUnsentActivities();
  const unsentTotals = applyUnsentActivities([]).map((activity) =>
    toActivityTotal(activity, boundaries),
  );
  const placeholder = query.error ? (
    <Banner
      tone="warning"
      message="These totals couldn't be loaded"
      action={{ label: 'Retry', isBusy: query.isFetching, onPress: () => void query.refetch() }}
    />
  ) : (
    <RowsSkeleton count={2} />
  );

  return (
    <Card>
      <SegmentedControl
        label="Totals by"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(newUnit) => setSelection({ unit: newUnit, periodsAgo: 0 })}
      />
      {unit !== 'all' && (
        <Row gap="none">
          <Text role="heading" aria-level={2} variant="cardTitle" style={{ flex: 1 }}>
            {label}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${unit}`}
            onPress={() => setSelection({ unit, periodsAgo: periodsAgo + 1 })}
          />
          <IconButton
            icon={ChevronRight}
            label={`Next ${unit}`}
            isDisabled={periodsAgo === 0}
            onPress={() => setSelection({ unit, periodsAgo: periodsAgo - 1 })}
          />
        </Row>
      )}
      {query.data ? (
        <PeriodTotals totals={[...query.data.items, ...unsentTotals]} periodWindow={periodWindow} />
      ) : (
        placeholder
      )}
    </Card>
  );
}
