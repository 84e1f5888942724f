import type { NetworkAdapter } from '@turnout/client/platform/network.ts';

export const network: NetworkAdapter = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToChanges(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};
