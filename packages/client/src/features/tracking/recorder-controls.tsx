import { useNavigation } from '@react-navigation/native';
import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { Recording } from '@turnout/domain/activities/recording.ts';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useDiscardRecording } from './use-discard-recording.ts';
import { useLocationPermission } from './use-location-permission.ts';
import { useRecorder } from './use-recorder.ts';

export function StartControl({ type }: { type: MovementType }): ReactElement {
  const recorder = useRecorder();
  return <RecordControl label="Start" beginRecording={() => recorder.start(type)} />;
}

export function RecordingControls({ status }: Pick<Recording, 'status'>): ReactElement {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const pauseAction = useAction(recorder.pause);
  const discardAction = useDiscardRecording();
  const stopAction = useAction(async () => {
    await recorder.stop();
    navigation.navigate('ActivitySummary');
  });
  const isUnsaved = status === 'stopped' || status === 'interrupted';

  return (
    <Row gap="xl" justify="center" align="flex-start">
      {isUnsaved && (
        <Control icon={Trash2} label="Discard" variant="danger" onPress={discardAction.onPress} />
      )}
      {status === 'recording' ? (
        <Control icon={Pause} label="Pause" variant="filled" onPress={pauseAction.onPress} />
      ) : (
        <RecordControl label="Resume" beginRecording={recorder.resume} />
      )}
      {isUnsaved ? (
        <Control icon={Check} label="Save" variant="tinted" onPress={stopAction.onPress} />
      ) : (
        <Control icon={Square} label="Stop" variant="danger" onPress={stopAction.onPress} />
      )}
    </Row>
  );
}

function RecordControl({
  label,
  beginRecording,
}: {
  label: string;
  beginRecording: () => Promise<void>;
}): ReactElement {
  const { isBlocked, ensurePermission } = useLocationPermission();
  const { onPress } = useAction(async () => {
    if (await ensurePermission()) await beginRecording();
  });
  return (
    <Control icon={Play} label={label} variant="filled" isDisabled={isBlocked} onPress={onPress} />
  );
}

function Control(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <Stack gap="xs" align="center">
      <IconButton {...props} size="large" />
      <Text aria-hidden variant="detailStrong" color={props.isDisabled ? 'muted' : 'text'}>
        {props.label}
      </Text>
    </Stack>
  );
}
