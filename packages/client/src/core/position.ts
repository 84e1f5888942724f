import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAdapter } from '../platform/location.ts';

const POSITION_TIMEOUT_MS = 3_000;
/** A smaller movement would fetch every distance-ranked list again for no visible change. */
const MIN_MOVEMENT_M = 200;

/** The device's coarse position. It is held in memory only. */
export interface PositionTracker {
  store: StoreApi<{ position: Coordinates | null }>;
  /** Reads the position again, or forgets it when location sharing is off. Never prompts. */
  refreshPosition: () => void;
  /** Resolves when there is a position, or none can be had, or the latest read has taken 3 s. */
  waitForPosition: () => Promise<void>;
}

export function createPositionTracker(
  location: Pick<LocationAdapter, 'getPosition'>,
  isSharingEnabled: () => boolean,
): PositionTracker {
  const store = createStore<{ position: Coordinates | null }>(() => ({ position: null }));
  let latestRead = Promise.resolve();

  async function readPosition(): Promise<void> {
    const devicePosition = isSharingEnabled()
      ? await location.getPosition().catch(() => null)
      : null;
    // Sharing can be turned off while the device is being read.
    const position = isSharingEnabled() ? devicePosition : null;
    const previousPosition = store.getState().position;
    const hasChanged =
      position && previousPosition
        ? computeDistanceM(previousPosition, position) >= MIN_MOVEMENT_M
        : position !== previousPosition;
    if (hasChanged) store.setState({ position });
  }

  return {
    store,
    refreshPosition: () => {
      latestRead = new Promise((resolve) => {
        const timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
        void readPosition().then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    },
    waitForPosition: async () => {
      if (!store.getState().position) await latestRead;
    },
  };
}
