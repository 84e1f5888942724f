import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { clockOffsetStore, getNow } from '../../platform/clock.ts';

/** Returns the corrected time, and renders again each minute, so that "Today" never goes stale. */
export function useNow(): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const refreshNow = (): void => setNow(getNow());
    const timer = setInterval(refreshNow, millisecondsInMinute);
    const unsubscribe = clockOffsetStore.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
