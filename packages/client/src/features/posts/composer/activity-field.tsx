import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useApiList } from '../../../core/query/hooks.ts';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { Row, Stack } from '../../../ui/layout/stack.tsx';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { ActivityRow } from '../../activities/activity-row.tsx';
import { SharedActivity } from '../../activities/shared-activity.tsx';
import { useApplyUnsentActivities } from '../../activities/unsent-activities.ts';
import { AttachmentRow, RemoveButton } from './attachment-row.tsx';
import type { ActivityPreview } from './use-activity-preview.ts';

const MAP_NOTES: Partial<Record<ActivityPreview['mapStatus'], string>> = {
  'all-hidden':
    "The map can't be shared: the whole route is close to its start, its end or your home.",
  unknown: 'You can add the map once its preview has loaded, which needs a connection.',
};

interface ActivityFieldProps {
  preview: ActivityPreview;
  /** Shown below the preview when there is a map to share. */
  mapSwitch: ReactNode;
  /** Shown when the activity has an event stretch. */
  stretchSwitch: ReactNode;
}

/** For the id of the linked activity, or null. */
export function ActivityField({
  preview,
  mapSwitch,
  stretchSwitch,
}: ActivityFieldProps): ReactElement {
  const { value: activityId, onChange } = useFormField<string | null>();
  const [isOpen, setIsOpen] = useState(false);
  const mapNote = MAP_NOTES[preview.mapStatus];

  function selectActivity(selectedId: string): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      {activityId ? (
        <Stack gap="xs" style={{ paddingTop: space.xs, paddingBottom: space.md }}>
          <Row justify="space-between">
            <Text variant="detailStrong" color="muted">
              What others will see
            </Text>
            <RemoveButton label="Remove activity" onPress={() => onChange(null)} />
          </Row>
          {preview.activity && <SharedActivity activity={preview.activity} />}
          {preview.hasEventStretch && stretchSwitch}
          {preview.mapStatus === 'available' && mapSwitch}
          {mapNote ? (
            <Text variant="detail" color="muted">
              {mapNote}
            </Text>
          ) : null}
        </Stack>
      ) : (
        <AttachmentRow icon={Route} title="Link an activity" onPress={() => setIsOpen(true)} />
      )}
      <Sheet
        title="Link an activity"
        layout="fixed"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ActivityPicker onSelect={selectActivity} />
      </Sheet>
    </>
  );
}

function ActivityPicker({ onSelect }: { onSelect: (activityId: string) => void }): ReactElement {
  const query = useApiList('listActivities', {});
  const applyUnsentActivities = useApplyUnsentActivities();
  return (
    <QueryList
      query={query}
      variant="rows"
      getKey={(activity) => activity.id}
      transformItems={applyUnsentActivities}
      renderItem={(activity) => (
        <ActivityRow activity={activity} onPress={() => onSelect(activity.id)} />
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState icon={Route} message="You have no activities yet" hint="Record one in Track." />
      }
    />
  );
}
