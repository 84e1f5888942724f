import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isRefusedEntry } from '../core/outbox/entry.ts';
import { useOutbox } from '../core/outbox/hooks.ts';
import { EntryStatus } from '../features/sync/entry-status.tsx';
import { Button } from '../ui/controls/button.tsx';
import { useGoBack } from '../ui/hooks/use-go-back.ts';
import { Card } from '../ui/layout/card.tsx';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { Stack } from '../ui/layout/stack.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';
import { Text } from '../ui/text.tsx';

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
