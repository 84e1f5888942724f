import { useNavigation } from '@react-navigation/native';
import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { Recording } from '@turnout/domain/activities/recording.ts';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActivityFigures } from '../../features/activities/activity-figures.tsx';
import { MOVEMENT_OPTIONS } from '../../features/activities/labels.ts';
import { RecentActivities } from '../../features/activities/recent-activities.tsx';
import { useRecentActivities } from '../../features/activities/use-recent-activities.ts';
import { WellnessNotice } from '../../features/activities/wellness-notice.tsx';
import { PermissionNotice } from '../../features/tracking/permission-notice.tsx';
import { RecordingControls, StartControl } from '../../features/tracking/recorder-controls.tsx';
import { RecordingPanel } from '../../features/tracking/recording-panel.tsx';
import { useRecorderState } from '../../features/tracking/use-recorder.ts';
import { usePlatform } from '../../platform/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Banner } from '../../ui/status/banner.tsx';

export function TrackScreen(): ReactElement {
  const navigation = useNavigation();
  const recording = useRecorderState((state) => state.recording);
  const [chosenType, setChosenType] = useState<MovementType | null>(null);
  const lastRecording = useRecentActivities().find((activity) => !activity.manual);
  const type = chosenType ?? lastRecording?.type ?? 'run';
  const header = (
    <ScreenHeader
      title="Track"
      variant="large"
      actions={
        <Button
          label="Progress"
          icon={ChartLine}
          variant="tinted"
          size="compact"
          onPress={() => navigation.navigate('Progress', { tab: 'history' })}
        />
      }
    />
  );

  if (recording) {
    return (
      <Screen header={header} footer={<RecordingControls status={recording.status} />}>
        <Stack gap="md">
          <PermissionNotice />
          <RecordingNotice status={recording.status} />
          <RecordingPanel recording={recording} />
          <WellnessNotice />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<StartControl type={type} />}>
      <Stack gap="md">
        <PermissionNotice />
        <Card>
          <SegmentedControl
            label="Activity type"
            options={MOVEMENT_OPTIONS}
            value={type}
            onChange={setChosenType}
          />
          <ActivityFigures type={type} distanceM={0} durationSec={0} />
        </Card>
        <Button
          label="Add a manual workout"
          icon={Plus}
          variant="tinted"
          onPress={() => navigation.navigate('ManualWorkout')}
        />
        <WellnessNotice />
      </Stack>
      <RecentActivities />
    </Screen>
  );
}

function RecordingNotice({ status }: Pick<Recording, 'status'>): ReactElement | null {
  const { runsInBackground } = usePlatform().tracking.gps;
  if (status === 'interrupted') {
    return (
      <Banner
        tone="warning"
        message="Turnout closed while recording. Everything up to then is here."
      />
    );
  }
  if (status === 'stopped' || runsInBackground) return null;
  return <Banner message="Keep this page open. A browser can't record in the background." />;
}
