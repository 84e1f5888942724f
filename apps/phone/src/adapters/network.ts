import type { NetworkAdapter } from '@turnout/client/platform/network.ts';
import { addNetworkStateListener } from 'expo-network';

export const network: NetworkAdapter = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
