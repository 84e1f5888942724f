import { useEffect, useEffectEvent } from 'react';
import { useIsScreenVisible } from './screen-focus.ts';

export const MAP_LOAD_TIMEOUT_MS = 20_000;

/** Calls `onTimeout` unless `isLoaded` becomes true in time. A stalled map raises no error event. */
export function useMapLoadTimeout(isLoaded: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  // A map loads only while it is drawn.
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isLoaded || !isVisible) return;
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isVisible]);
}
