import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the device's time, and renders again each minute, so that "Today" never goes stale. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}
