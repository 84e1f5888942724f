import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { ActivityRow } from '../activities/activity-row.tsx';
import { useApplyUnsentActivities } from '../activities/unsent-activities.ts';
import { TotalsCard } from './totals-card.tsx';

export function HistoryTab(): ReactElement {
  const navigation = useNavigation();
  const query = useApiList('listActivities', {});
  const applyUnsentActivities = useApplyUnsentActivities();
  const hasActivities = applyUnsentActivities(query.data?.pages[0]?.items ?? []).length > 0;

  return (
    <QueryList
      query={query}
      variant="rows"
      header={hasActivities && <TotalsCard />}
      getKey={(activity) => activity.id}
      transformItems={applyUnsentActivities}
      renderItem={(activity) => <ActivityRow activity={activity} />}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon={Footprints}
          message="Your activities will appear here"
          action={{
            label: 'Track an activity',
            onPress: () => navigation.navigate('Tabs', { screen: 'Track' }, { pop: true }),
          }}
        />
      }
    />
  );
}
