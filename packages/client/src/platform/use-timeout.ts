import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, after `delayMs`. Null cancels the timer, and a new value restarts it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
