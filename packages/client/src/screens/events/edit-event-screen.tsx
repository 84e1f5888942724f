import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { EventEditor } from '../../features/events/editor/event-editor.tsx';
import { useEditorSnapshot } from '../../features/events/editor/use-editor-snapshot.ts';
import { useEvent } from '../../features/events/use-event.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function EditEventScreen({ route, navigation }: ScreenProps<'EditEvent'>): ReactElement {
  const { eventId } = route.params;
  const query = useEvent(eventId);
  const event = getVisibleData(query);
  const snapshot = useEditorSnapshot(eventId, event);
  const header = <ScreenHeader title="Edit event" />;

  if (!snapshot) {
    return (
      <Screen header={header}>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {() => (
            <EmptyState icon={Lock} tone="neutral" message="Only the host can edit this event" />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <EventEditor
      {...snapshot}
      header={header}
      eventId={eventId}
      isDraft={!event || event.status === 'draft'}
      onSaved={() => navigation.popTo('EventDetail', { eventId })}
    />
  );
}
