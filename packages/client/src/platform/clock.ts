import { SERVER_TIME_HEADER } from '@turnout/domain/api/protocol.ts';
import type { Connection } from '@turnout/domain/api/request.ts';
import { createStore } from 'zustand/vanilla';

/** A device clock that is wrong by less than this is not corrected. */
const CLOCK_TOLERANCE_MS = 5_000;

/** The server's time minus the device's. It is 0 until the first response since launch. */
export const clockOffsetStore = createStore(() => 0);

/** The device's time, corrected by the server's. */
export function getNow(): Date {
  return new Date(Date.now() + clockOffsetStore.getState());
}

/** Makes `fetch` update the clock offset from each response that states the server's time. */
export function addClockSync(fetch: Connection['fetch']): Connection['fetch'] {
  return async (url, init) => {
    const sentAtMs = Date.now();
    const response = await fetch(url, init);
    const serverTimeMs = Number(response.headers.get(SERVER_TIME_HEADER));
    if (serverTimeMs > 0) updateClockOffset(serverTimeMs - Date.now(), serverTimeMs - sentAtMs);
    return response;
  };
}

/** A response only bounds the offset, so a slow one does not replace a value that is within its bounds. */
function updateClockOffset(minOffsetMs: number, maxOffsetMs: number): void {
  const isWithinBounds = (offsetMs: number): boolean =>
    offsetMs >= minOffsetMs - CLOCK_TOLERANCE_MS && offsetMs <= maxOffsetMs + CLOCK_TOLERANCE_MS;
  clockOffsetStore.setState((offsetMs) => [0, offsetMs].find(isWithinBounds) ?? minOffsetMs);
}
