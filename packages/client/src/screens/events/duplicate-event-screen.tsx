import type { EventView } from '@turnout/domain/events/event.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { setCoverCommand } from '../../features/covers/commands.ts';
import { createDuplicateValues } from '../../features/events/editor/duplicate-values.ts';
import { EventEditor } from '../../features/events/editor/event-editor.tsx';
import { useEvent } from '../../features/events/use-event.ts';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryFailure } from '../../ui/query/query-failure.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

const HEADER = <ScreenHeader title="Duplicate event" />;

export function DuplicateEventScreen({
  route,
  navigation,
}: ScreenProps<'DuplicateEvent'>): ReactElement {
  const query = useEvent(route.params.eventId);
  if (query.data) {
    const showDetail = (eventId: string): void => navigation.replace('EventDetail', { eventId });
    return <DuplicateEditor original={query.data} onSaved={showDetail} />;
  }
  return (
    <Screen header={HEADER}>
      {query.error ? <QueryFailure query={query} error={query.error} /> : <DetailSkeleton />}
    </Screen>
  );
}

interface DuplicateEditorProps {
  original: EventView;
  onSaved: (eventId: string) => void;
}

function DuplicateEditor({ original, onSaved }: DuplicateEditorProps): ReactElement {
  const { outbox, createId } = useSession();
  const now = useNow();
  const [eventId] = useState(createId);
  const [initialValues] = useState(() => createDuplicateValues(original, now));
  const { onPress: copyCover } = useAction(async () => {
    const { photoUrl } = original;
    if (photoUrl) await outbox.enqueue(setCoverCommand, { kind: 'event', id: eventId, photoUrl });
  });
  return (
    <EventEditor
      header={HEADER}
      eventId={eventId}
      initialValues={initialValues}
      savedFields={null}
      isDraft
      onSaved={() => {
        copyCover();
        onSaved(eventId);
      }}
    />
  );
}
