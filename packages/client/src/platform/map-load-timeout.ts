import { useIsScreenVisible } from './screen-focus.ts';
import { useTimeout } from './use-timeout.ts';

export const MAP_LOAD_TIMEOUT_MS = 20_000;

/** Calls `onTimeout` unless `isLoaded` becomes true in time. A stalled map raises no error event. */
export function useMapLoadTimeout(isLoaded: boolean, onTimeout: () => void): void {
  // A map loads only while it is drawn.
  const isVisible = useIsScreenVisible();
  useTimeout(onTimeout, isVisible && !isLoaded ? MAP_LOAD_TIMEOUT_MS : null);
}
