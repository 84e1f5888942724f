import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isRefusedEntry } from '../core/outbox/entry.ts';
import { useOutbox } from '../core/outbox/hooks.ts';
import { EntryStatus } from '../features/sync/entry-status.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { ScreenHeader } from '../ui/screen-header.tsx';
import { Screen } from '../ui/screen.tsx';
import { Stack } from '../ui/stack.tsx';
import { Text } from '../ui/text.tsx';
import { useGoBack } from '../ui/use-go-back.ts';

export function UnsentChangesScreen(): ReactElement {
  const outbox = useOutbox();
  const entries = useStore(outbox.store, (state) => state.entries);
  const refusedEntries = entries.filter(isRefusedEntry);
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader title="Unsent changes" />}>
      {entries.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          message="Nothing is waiting to send"
          action={{ label: 'Done', onPress: goBack }}
        />
      ) : (
        <Stack gap="md">
          <Text color="muted">These are saved on this device, and are sent in order.</Text>
          {refusedEntries.length > 1 && (
            <Button
              label="Retry all"
              variant="tinted"
              onPress={() => void Promise.all(refusedEntries.map(outbox.retryEntry))}
            />
          )}
          {entries.map((entry) => (
            <Card key={entry.id}>
              <Stack gap="sm">
                <Text variant="bodyStrong">{entry.command.describe(entry.payload)}</Text>
                <EntryStatus entry={entry} />
              </Stack>
            </Card>
          ))}
        </Stack>
      )}
    </Screen>
  );
}
