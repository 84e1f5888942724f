import { getHome } from '@turnout/domain/users/home.ts';
import { useCallback, useSyncExternalStore } from 'react';
import type { Session } from '../core/session/session.ts';

/** Decides which screens exist. */
export type Stage = 'signed-out' | 'onboarding' | 'onboarded';

export function useStage(session: Session | null): Stage {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribe = session?.meStore.subscribe(onChange);
      return () => unsubscribe?.();
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => {
    if (!session) return 'signed-out';
    return getHome(session.meStore.getState()) ? 'onboarded' : 'onboarding';
  });
}
