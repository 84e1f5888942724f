import { activityFieldsSchema } from '@turnout/domain/activities/activity.ts';
import type { Recording } from '@turnout/domain/activities/recording.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactElement } from 'react';
import { useOutbox } from '../../core/outbox/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { MOVEMENT_OPTIONS } from '../../features/activities/labels.ts';
import { NotesField } from '../../features/activities/notes-field.tsx';
import { enqueueRecording } from '../../features/tracking/enqueue-recording.ts';
import { RecordingPanel } from '../../features/tracking/recording-panel.tsx';
import { useDiscardRecording } from '../../features/tracking/use-discard-recording.ts';
import { useRecorder, useRecorderState } from '../../features/tracking/use-recorder.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { FieldFrame } from '../../ui/fields/field-frame.tsx';
import { useAppForm } from '../../ui/form/use-app-form.ts';
import { validateWith } from '../../ui/form/validation.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

type Navigation = ScreenProps<'ActivitySummary'>['navigation'];

export function ActivitySummaryScreen({
  navigation,
}: ScreenProps<'ActivitySummary'>): ReactElement {
  const recording = useRecorderState((state) => state.recording);
  const isRestored = useRecorderState((state) => state.isRestored);
  const isStopped = recording?.status === 'stopped';

  // The recording was discarded, or the address was opened with nothing to save.
  useEffect(() => {
    if (isRestored && !isStopped && navigation.isFocused())
      navigation.popTo('Tabs', { screen: 'Track' });
  }, [isRestored, isStopped, navigation]);

  if (isStopped) return <SummaryForm recording={recording} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader title="Summary" />}>
      <DetailSkeleton />
    </Screen>
  );
}

function SummaryForm({
  recording,
  navigation,
}: {
  recording: Recording;
  navigation: Navigation;
}): ReactElement {
  const outbox = useOutbox();
  const recorder = useRecorder();
  const discardAction = useDiscardRecording();
  const form = useAppForm({
    defaultValues: { notes: recording.notes ?? '' },
    ...validateWith(activityFieldsSchema.pick({ notes: true })),
    onSubmitMeta: { shouldShare: false },
    onSubmit: async ({ value, meta }) => {
      await enqueueRecording(outbox, recorder, recording, value.notes.trim());
      const nextScreen = meta.shouldShare ? 'PostComposer' : 'ActivityDetail';
      navigation.replace(nextScreen, { activityId: recording.id });
      await recorder.discard();
    },
  });

  return (
    <form.AppForm>
      <Screen
        header={
          <ScreenHeader
            title="Summary"
            actions={<IconButton icon={Trash2} label="Discard" onPress={discardAction.onPress} />}
          />
        }
        footer={
          <>
            <form.FormError />
            <Row wrap>
              <form.SubmitButton
                label="Save and share"
                variant="tinted"
                meta={{ shouldShare: true }}
              />
              <form.SubmitButton label="Save" flex />
            </Row>
          </>
        }
      >
        <RecordingPanel recording={recording} />
        <form.AppField
          name="notes"
          listeners={{ onChange: ({ value }) => void recorder.setNotes(value) }}
        >
          {() => <NotesField />}
        </form.AppField>
        <FieldFrame label="Type">
          <SegmentedControl
            label="Type"
            options={MOVEMENT_OPTIONS}
            value={recording.type}
            onChange={(type) => void recorder.setType(type)}
          />
        </FieldFrame>
      </Screen>
    </form.AppForm>
  );
}
