import { fetchDevState } from './control-client.ts';
import type { DevState } from './control-contract.ts';
import { installClockOffset } from './platform/clock.ts';
import { detachFrameHistory } from './platform/frame-history.ts';

async function prepareWindow(): Promise<DevState> {
  const devState = await fetchDevState();
  installClockOffset(devState.clockOffsetMs);
  if (window.parent !== window) detachFrameHistory();
  return devState;
}

/** In a module of its own, so that live reload of a component does not prepare the window again. */
export const initialDevState = prepareWindow();
