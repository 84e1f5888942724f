import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryStatus } from './entry-status.tsx';

/** Each entry's description and status. It draws nothing when there are none. */
export function UnsentEntriesCard({ entries }: { entries: OutboxEntry[] }): ReactElement | null {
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
