import { useNavigation, useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useIsOnline, useSession } from '../../core/session/context.ts';
import { probeServer } from '../../core/session/services.ts';
import { ScreenBannerContext } from '../../ui/layout/screen-banner.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { describeSyncState, type SyncState } from './sync-status.ts';

/** Online, most changes are sent within a moment, and a banner for each would only flicker. */
const STALL_DELAY_MS = 5_000;

/** Gives the screens inside it the banner that reports being offline and unsent changes. */
export function SyncBannerProvider({ children }: PropsWithChildren): ReactElement {
  return <ScreenBannerContext value={useSyncBanner()}>{children}</ScreenBannerContext>;
}

function useSyncBanner(): ReactElement | null {
  const { api } = useSession();
  const navigation = useNavigation();
  const route = useRoute();
  const state = useSyncState();
  const message = describeSyncState(state);
  if (!message) return null;

  const hasEntries = state.waitingCount + state.refusedCount > 0;
  const canReview = hasEntries && route.name !== 'UnsentChanges';
  const reviewAction = { label: 'Review', onPress: () => navigation.navigate('UnsentChanges') };
  const retryAction = state.isOnline
    ? undefined
    : { label: 'Retry', onPress: () => probeServer(api) };
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={message}
      action={canReview ? reviewAction : retryAction}
    />
  );
}

function useSyncState(): SyncState {
  const isOnline = useIsOnline();
  const entries = useStore(useSession().outbox.store, (state) => state.entries);
  const waitingEntries = entries.filter(isWaitingEntry);
  const isStalled = useIsStalled(waitingEntries[0]?.id);
  return {
    isOnline,
    waitingCount: isStalled || !isOnline ? waitingEntries.length : 0,
    refusedCount: entries.length - waitingEntries.length,
  };
}

/** True once the same entry has been the oldest waiting one for `STALL_DELAY_MS`. */
function useIsStalled(oldestEntryId: string | undefined): boolean {
  const [stalledEntryId, setStalledEntryId] = useState<string | null>(null);
  useEffect(() => {
    if (oldestEntryId === undefined) return;
    const timer = setTimeout(() => setStalledEntryId(oldestEntryId), STALL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [oldestEntryId]);
  return stalledEntryId === oldestEntryId;
}
