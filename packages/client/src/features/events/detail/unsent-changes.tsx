import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { Card } from '../../../ui/card.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { EntryStatus } from '../../sync/entry-status.tsx';
import { cancelEventCommand, inviteCommand } from '../commands.ts';
import { useUnsentEdits } from '../unsent-edits.ts';

/** The host's waiting and refused changes to one event. */
export function UnsentChanges({ eventId }: { eventId: string }): ReactElement | null {
  const entries: OutboxEntry[] = [
    ...useUnsentEdits(eventId),
    ...useOutboxEntries(cancelEventCommand, (payload) => payload.eventId === eventId),
    ...useOutboxEntries(inviteCommand, (payload) => payload.eventId === eventId),
  ];
  if (entries.length === 0) return null;
  return (
    <Card>
      {entries.map((entry) => (
        <Stack key={entry.id} gap="xs">
          <Text variant="bodyStrong">{entry.command.describe(entry.payload)}</Text>
          <EntryStatus entry={entry} />
        </Stack>
      ))}
    </Card>
  );
}
