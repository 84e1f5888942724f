import { MOVEMENT_LABELS, MOVEMENT_TYPES } from '@turnout/domain/activities/movement-type.ts';
import {
  formatTotalDistance,
  formatTotalDuration,
  sumTotals,
  type ActivityTotal,
} from '@turnout/domain/progress/totals.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { BarStrip } from '../../ui/chart/bar-strip.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Text } from '../../ui/text.tsx';
import { toInterestCategory } from '../activities/labels.ts';
import type { PeriodWindow } from './periods.ts';

interface PeriodTotalsProps {
  totals: ActivityTotal[];
  periodWindow: PeriodWindow;
}

export function PeriodTotals({ totals, periodWindow }: PeriodTotalsProps): ReactElement {
  const { units } = useMe();
  const { boundaries, selectedIndex } = periodWindow;
  const getTotalsAt = (index: number): ActivityTotal[] =>
    totals.filter((total) => total.periodIndex === index);
  const durations = boundaries
    .slice(1)
    .map((_end, index) => sumTotals(getTotalsAt(index)).durationSec);
  const selectedTotals = getTotalsAt(selectedIndex);
  const { activityCount, durationSec, distanceM } = sumTotals(selectedTotals);

  return (
    <>
      <Row wrap justify="space-between" gap="lg">
        <Stat label="Distance" value={formatTotalDistance(distanceM, units)} />
        <Stat label="Time" value={formatTotalDuration(durationSec)} />
        <Stat label="Activities" value={activityCount} />
      </Row>
      {durations.length > 1 && <BarStrip values={durations} selectedIndex={selectedIndex} />}
      {MOVEMENT_TYPES.map((type) => {
        const total = sumTotals(selectedTotals.filter((other) => other.type === type));
        return total.activityCount > 0 && <TypeTotal key={type} type={type} {...total} />;
      })}
    </>
  );
}

function TypeTotal({ type, ...total }: Omit<ActivityTotal, 'periodIndex'>): ReactElement {
  const { units } = useMe();
  const countText = formatQuantity(total.activityCount, 'activity', 'activities');
  return (
    <Row gap="md" accessible>
      <ActivityIcon activity={toInterestCategory(type)} size="small" />
      <Stack flex>
        <Text variant="detailStrong">{MOVEMENT_LABELS[type]}</Text>
        <Text variant="caption" color="muted">
          {countText} · {formatTotalDuration(total.durationSec)}
        </Text>
      </Stack>
      {total.distanceM > 0 && (
        <Text variant="detailStrong">{formatTotalDistance(total.distanceM, units)}</Text>
      )}
    </Row>
  );
}
