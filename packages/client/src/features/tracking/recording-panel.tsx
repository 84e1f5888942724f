import { MOVEMENT_LABELS } from '@turnout/domain/activities/movement-type.ts';
import { getRecordedSec, type Recording } from '@turnout/domain/activities/recording.ts';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { ActivityFigures } from '../activities/activity-figures.tsx';
import { toInterestCategory } from '../activities/labels.ts';
import { RouteMapCard } from '../activities/route-map.tsx';
import { getGpsSignal, type GpsSignal } from './gps-signal.ts';
import { useLiveState } from './use-live-state.ts';

// Each part renders when its own values change, and not for each tick of the timer.
const MemoizedActivityFigures = memo(ActivityFigures);
const MemoizedRouteMapCard = memo(RouteMapCard);

const TAGS: Record<
  GpsSignal | Exclude<Recording['status'], 'recording'>,
  ComponentProps<typeof Tag>
> = {
  searching: { label: 'Finding GPS', icon: Locate },
  good: { label: 'GPS good', icon: LocateFixed, tone: 'accent' },
  weak: { label: 'Weak GPS', icon: Locate, tone: 'warning' },
  lost: { label: 'No GPS', icon: LocateOff, tone: 'danger' },
  paused: { label: 'Paused', icon: Pause, tone: 'warning' },
  stopped: { label: 'Not saved yet' },
  interrupted: { label: 'Not saved yet' },
};

/** The figures and the route of the unsaved recording. */
export function RecordingPanel({ recording }: { recording: Recording }): ReactElement {
  const { type, status } = recording;
  const { distanceM, lines, latestFix, nowMs } = useLiveState(status === 'recording');
  const tag = TAGS[status === 'recording' ? getGpsSignal(recording, latestFix, nowMs) : status];
  return (
    <Stack gap="md">
      <Card>
        <RecordingHeading type={type} tag={tag} />
        <MemoizedActivityFigures
          type={type}
          distanceM={distanceM}
          durationSec={getRecordedSec(recording, nowMs)}
        />
      </Card>
      {lines.length > 0 && <MemoizedRouteMapCard lines={lines} type={type} />}
    </Stack>
  );
}

const RecordingHeading = memo(function RecordingHeading({
  type,
  tag,
}: Pick<Recording, 'type'> & { tag: ComponentProps<typeof Tag> }): ReactElement {
  return (
    <Row gap="md">
      <ActivityIcon activity={toInterestCategory(type)} size="small" />
      <Stack flex>
        <Text variant="cardTitle">{MOVEMENT_LABELS[type]}</Text>
      </Stack>
      <Row role="status">
        <Tag {...tag} />
      </Row>
    </Row>
  );
});
