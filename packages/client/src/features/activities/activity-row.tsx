import { useNavigation } from '@react-navigation/native';
import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { RouteSketch } from '../../ui/graphics/route-sketch.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { sizes, space } from '../../ui/theme/tokens.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { listCompactFigures } from './figures.ts';
import { formatStartTime, getActivityTitle, toInterestCategory } from './labels.ts';
import { useActivityEntries } from './unsent-activities.ts';

interface ActivityRowProps {
  activity: ActivityView;
  /** By default, pressing the row opens the activity. */
  onPress?: () => void;
}

/** One of the user's own activities. */
export function ActivityRow({ activity, onPress }: ActivityRowProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useMe();
  const [entry] = useActivityEntries(activity.id);
  const category = toInterestCategory(activity.type);
  const figures = listCompactFigures(activity, units).map(({ value }) => value);
  const openActivity = (): void =>
    navigation.navigate('ActivityDetail', { activityId: activity.id });

  return (
    <Stack>
      <ListRow
        title={getActivityTitle(activity)}
        subtitle={`${formatStartTime(activity.startedAt)}\n${figures.join(' · ')}`}
        leading={
          activity.outline.length > 0 ? (
            <RouteSketch lines={activity.outline} activity={category} size="tile" />
          ) : (
            <ActivityIcon activity={category} />
          )
        }
        onPress={onPress ?? openActivity}
      />
      {entry && (
        <Stack style={{ paddingLeft: sizes.control + space.md, paddingBottom: space.md }}>
          <EntryStatus entry={entry} />
        </Stack>
      )}
    </Stack>
  );
}
