import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { ActivityRow } from './activity-row.tsx';
import { useRecentActivities } from './use-recent-activities.ts';

const RECENT_COUNT = 3;

/** The newest activities, unsent ones included. Draws nothing while there are none to show. */
export function RecentActivities(): ReactElement | null {
  const navigation = useNavigation();
  const activities = useRecentActivities().slice(0, RECENT_COUNT);
  if (activities.length === 0) return null;
  return (
    <Section
      title="Recent"
      action={{
        label: 'History',
        onPress: () => navigation.navigate('Progress', { tab: 'history' }),
      }}
    >
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowGroup>
    </Section>
  );
}
