import type { EventView } from '@turnout/domain/events/event.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { setCachedResponse } from '../../../core/query/cache.ts';
import { useApiList } from '../../../core/query/hooks.ts';
import { useSession } from '../../../core/session/context.ts';
import { SegmentedControl } from '../../../ui/controls/segmented-control.tsx';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { Stack } from '../../../ui/layout/stack.tsx';
import { Sheet } from '../../../ui/overlay/sheet.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { getVisibleData } from '../../../ui/query/query-state.ts';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { useEvent } from '../../events/use-event.ts';
import { LinkedEventRow } from '../linked-event-row.tsx';
import { AttachmentRow, RemoveButton } from './attachment-row.tsx';

const LIST_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

/** For the id of the linked event, or null. */
export function EventField(): ReactElement {
  const { queryClient } = useSession();
  const { value: eventId, onChange } = useFormField<string | null>();
  const [isOpen, setIsOpen] = useState(false);

  function selectEvent(event: EventView): void {
    // The preview then needs no connection.
    void setCachedResponse(queryClient, 'getEvent', { params: { id: event.id } }, event);
    onChange(event.id);
    setIsOpen(false);
  }

  return (
    <>
      {eventId ? (
        <SelectedEvent eventId={eventId} onRemove={() => onChange(null)} />
      ) : (
        <AttachmentRow icon={CalendarDays} title="Link an event" onPress={() => setIsOpen(true)} />
      )}
      <Sheet title="Link an event" layout="fixed" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <EventPicker onSelect={selectEvent} />
      </Sheet>
    </>
  );
}

function SelectedEvent({
  eventId,
  onRemove,
}: {
  eventId: string;
  onRemove: () => void;
}): ReactElement {
  const query = useEvent(eventId);
  const event = getVisibleData(query);
  const removeButton = <RemoveButton label="Remove event" onPress={onRemove} />;
  if (event) return <LinkedEventRow event={event} actions={removeButton} />;
  return (
    <AttachmentRow
      icon={CalendarDays}
      title="Linked event"
      subtitle={query.error?.message}
      actions={removeButton}
    />
  );
}

function EventPicker({ onSelect }: { onSelect: (event: EventView) => void }): ReactElement {
  const [list, setList] = useState<'upcoming' | 'past'>('upcoming');
  const query = useApiList('listMyEvents', { query: { list } });
  return (
    <>
      <Stack padding="lg">
        <SegmentedControl label="Show" options={LIST_OPTIONS} value={list} onChange={setList} />
      </Stack>
      <QueryList
        key={list}
        query={query}
        variant="rows"
        getKey={(event) => event.id}
        renderItem={(event) => (
          <LinkedEventRow event={event} hasChevron={false} onPress={() => onSelect(event)} />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={CalendarDays}
            message={`You have no ${list} events`}
            hint="Events that you join or host show here."
          />
        }
      />
    </>
  );
}
