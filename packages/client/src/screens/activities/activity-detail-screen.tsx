import type { ActivityDetail } from '@turnout/domain/activities/activity.ts';
import { formatDuration } from '@turnout/domain/activities/format.ts';
import { toRouteLines } from '@turnout/domain/activities/route-points.ts';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { ActivityFigures } from '../../features/activities/activity-figures.tsx';
import { ActivityMenu } from '../../features/activities/activity-menu.tsx';
import { BestTimesSection } from '../../features/activities/best-times-section.tsx';
import {
  formatStartTime,
  getActivityTitle,
  toInterestCategory,
} from '../../features/activities/labels.ts';
import { RouteMapCard } from '../../features/activities/route-map.tsx';
import { SensorSections } from '../../features/activities/sensor-sections.tsx';
import { SplitsSection } from '../../features/activities/splits-section.tsx';
import { useActivityEntries } from '../../features/activities/unsent-activities.ts';
import { useActivity } from '../../features/activities/use-activity.ts';
import { EventMatches } from '../../features/activity-links/event-matches.tsx';
import { EntryStatus } from '../../features/sync/entry-status.tsx';
import { Button } from '../../ui/controls/button.tsx';
import { IconText } from '../../ui/graphics/icon-text.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Text } from '../../ui/text.tsx';

const MAP_POINT_COUNT = 4000;

export function ActivityDetailScreen({
  route,
  navigation,
}: ScreenProps<'ActivityDetail'>): ReactElement {
  const query = useActivity(route.params.activityId);
  const activity = getVisibleData(query);
  return (
    <Screen
      header={activity ? <ActivityHeader activity={activity} /> : <ScreenHeader title="Activity" />}
      footer={
        activity && (
          <Button
            label="Share as a moment"
            icon={Share2}
            onPress={() => navigation.navigate('PostComposer', { activityId: activity.id })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(loadedActivity) => <ActivityBody activity={loadedActivity} />}
      </QueryView>
    </Screen>
  );
}

function ActivityHeader({ activity }: { activity: ActivityDetail }): ReactElement {
  return (
    <ScreenHeader
      title={getActivityTitle(activity)}
      subtitle={formatStartTime(activity.startedAt)}
      activity={toInterestCategory(activity.type)}
      actions={<ActivityMenu activity={activity} />}
    />
  );
}

function ActivityBody({ activity }: { activity: ActivityDetail }): ReactElement {
  const { id, type, distanceM, durationSec, route, notes, manual } = activity;
  const [entry] = useActivityEntries(id);
  const lines = useMemo(() => toRouteLines(route, MAP_POINT_COUNT), [route]);
  return (
    <>
      <Stack gap="md">
        {entry && <EntryStatus entry={entry} />}
        <Card>
          {distanceM > 0 ? (
            <ActivityFigures type={type} distanceM={distanceM} durationSec={durationSec} />
          ) : (
            <Stat label="Time" value={formatDuration(durationSec)} size="huge" align="center" />
          )}
        </Card>
        {lines.length > 0 && <EventMatches filter={{ activityId: id }} />}
        {lines.length > 0 && <RouteMapCard lines={lines} type={type} />}
        <IconText
          icon={Lock}
        >{`${manual ? 'Entered manually' : 'Recorded'}. Only you see this page.`}</IconText>
      </Stack>
      {notes !== '' && (
        <Section title="Notes">
          <Text selectable>{notes}</Text>
        </Section>
      )}
      <BestTimesSection activity={activity} />
      <SensorSections activity={activity} />
      <SplitsSection activity={activity} />
    </>
  );
}
