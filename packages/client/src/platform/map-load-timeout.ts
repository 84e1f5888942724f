import { useEffect, useEffectEvent } from 'react';

export const MAP_LOAD_TIMEOUT_MS = 20_000;

/** Calls `onTimeout` unless `isLoaded` becomes true in time. A stalled map raises no error event. */
export function useMapLoadTimeout(isLoaded: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);
}
