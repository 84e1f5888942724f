import { useNavigation } from '@react-navigation/native';
import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import {
  BEST_TIME_LABELS_BY_DISTANCE_M,
  computeBestTimes,
} from '@turnout/domain/activities/best-times.ts';
import { formatDuration, formatPace } from '@turnout/domain/activities/format.ts';
import type { Measures } from '@turnout/domain/activities/route.ts';
import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';

export function BestTimesSection({
  activity: { id, type, route, distanceM, durationSec },
}: {
  activity: ActivityDetail;
}): ReactElement | null {
  const bestTimes = useMemo(
    () => (type === 'run' ? computeBestTimes(route, { distanceM, durationSec }) : []),
    [type, route, distanceM, durationSec],
  );
  const { data } = useApiQuery('listPersonalBests', {}, { enabled: bestTimes.length > 0 });
  if (bestTimes.length === 0) return null;

  const isPersonalBest = (bestTime: Measures): boolean =>
    (data?.items ?? []).some(
      (best) => best.activityId === id && best.distanceM === bestTime.distanceM,
    );
  return (
    <Section title="Best times">
      <RowGroup>
        {bestTimes.map((bestTime) => (
          <BestTimeRow
            key={bestTime.distanceM}
            bestTime={bestTime}
            subtitle={isPersonalBest(bestTime) ? 'Personal best' : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PersonalBestsSection(): ReactElement | null {
  const navigation = useNavigation();
  const { data } = useApiQuery('listPersonalBests', {});
  if (!data?.items.length) return null;
  return (
    <Section title="Personal bests">
      <RowGroup>
        {data.items.map(({ activityId, startedAt, ...bestTime }) => (
          <BestTimeRow
            key={bestTime.distanceM}
            bestTime={bestTime}
            subtitle={format(startedAt, 'd MMMM yyyy')}
            onPress={() => navigation.navigate('ActivityDetail', { activityId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface BestTimeRowProps {
  bestTime: Measures;
  subtitle?: string;
  onPress?: () => void;
}

function BestTimeRow({ bestTime, subtitle, onPress }: BestTimeRowProps): ReactElement {
  const { units } = useMe();
  return (
    <ListRow
      title={BEST_TIME_LABELS_BY_DISTANCE_M.get(bestTime.distanceM) ?? ''}
      subtitle={subtitle}
      onPress={onPress}
      hasChevron={onPress !== undefined}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="bodyStrong">{formatDuration(bestTime.durationSec)}</Text>
          <Text variant="detail" color="muted">
            {formatPace(bestTime, units)}
          </Text>
        </Stack>
      }
    />
  );
}
