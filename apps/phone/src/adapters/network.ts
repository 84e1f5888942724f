import type { NetworkAdapter } from '@turnout/client/platform/network.ts';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

const listeners = new Set<() => void>();
let lastState: NetworkState = {};

// Android repeats the state whenever the signal strength or the bandwidth estimate changes, and each
// reported change replaces every socket.
addNetworkStateListener((state) => {
  const hasChanged =
    state.type !== lastState.type || state.isInternetReachable !== lastState.isInternetReachable;
  lastState = state;
  if (hasChanged) for (const listener of listeners) listener();
});

export const network: NetworkAdapter = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToChanges(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
