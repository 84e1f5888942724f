import { useState, type ReactElement } from 'react';
import { isRefusedEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { CheckInProgress } from '../../features/hosting/check-in-progress.tsx';
import { setCheckInCommand } from '../../features/hosting/commands.ts';
import { GuestSheet } from '../../features/hosting/door/guest-sheet.tsx';
import { ScanResult } from '../../features/hosting/door/scan-result.tsx';
import { UnsentDoorChanges } from '../../features/hosting/door/unsent-door-changes.tsx';
import { useCardScanning } from '../../features/hosting/door/use-card-scanning.ts';
import { useRegister } from '../../features/hosting/use-register.ts';
import { UnsentEntriesCard } from '../../features/sync/unsent-entries-card.tsx';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Scanner } from '../../ui/graphics/scanner.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function DoorScreen({ route }: ScreenProps<'Door'>): ReactElement {
  const { eventId } = route.params;
  const isFocused = useIsScreenFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, event, registrants, guests } = useRegister(eventId);
  const { scan, onScan } = useCardScanning(eventId, registrants);
  const checkIns = useOutboxEntries(setCheckInCommand, (payload) => payload.eventId === eventId);

  const footer = (
    <Row gap="lg">
      <CheckInProgress registrants={registrants} guests={guests} />
      <Button
        label="Add by name"

        variant="tinted"
        onPress={() => setIsSheetOpen(true)}
      />
      <GuestSheet eventId={eventId} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Row>
  );

  return (
    <Screen
      header={<ScreenHeader title="Scan cards" subtitle={event?.title} />}
      footer={event && footer}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <Stack gap="md">
            {isFocused && <Scanner onScan={onScan} />}
            {event && <ScanResult event={event} registrants={registrants} scan={scan} />}
            <UnsentEntriesCard entries={checkIns.filter(isRefusedEntry)} />
            <UnsentDoorChanges eventId={eventId} />
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
