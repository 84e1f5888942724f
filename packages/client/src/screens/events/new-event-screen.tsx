import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { EventEditor } from '../../features/events/editor/event-editor.tsx';
import { createDefaultValues } from '../../features/events/editor/form-values.ts';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useNow } from '../../ui/use-now.ts';

export function NewEventScreen({ navigation }: ScreenProps<'NewEvent'>): ReactElement {
  const [eventId] = useState(useSession().createId);
  const initialValues = createDefaultValues(useMe(), useNow());
  return (
    <EventEditor
      header={<ScreenHeader title="New event" />}
      eventId={eventId}
      initialValues={initialValues}
      savedFields={null}
      isDraft
      onSaved={() => navigation.replace('EventDetail', { eventId })}
    />
  );
}
