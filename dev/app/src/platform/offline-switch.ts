import type { NetworkAdapter } from '@turnout/client/platform/network.ts';

// The switch is kept in `sessionStorage`, which the desk shares with its frames. It survives a
// reload, and a change raises a `storage` event in each frame.

function toStorageKey(deviceName: string): string {
  return `turnout.offline.${deviceName}`;
}

export function isDeviceOffline(deviceName: string): boolean {
  return sessionStorage.getItem(toStorageKey(deviceName)) === 'true';
}

export function setDeviceOffline(deviceName: string, isOffline: boolean): void {
  sessionStorage.setItem(toStorageKey(deviceName), String(isOffline));
}

function subscribeToSwitch(deviceName: string, listener: () => void): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    if (key === toStorageKey(deviceName)) listener();
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

/** While the device is offline, requests reject and sockets close, those in flight included. */
export function addOfflineSwitch(network: NetworkAdapter, deviceName: string): NetworkAdapter {
  function assertOnline(): void {
    if (isDeviceOffline(deviceName)) throw new TypeError(`${deviceName} is switched offline`);
  }

  return {
    async fetch(url, init) {
      assertOnline();
      const response = await network.fetch(url, init);
      assertOnline();
      return response;
    },
    openSocket(url) {
      const socket = network.openSocket(url);
      const closeIfOffline = (): void => {
        if (isDeviceOffline(deviceName)) socket.close();
      };
      const unsubscribe = subscribeToSwitch(deviceName, closeIfOffline);
      socket.addEventListener('close', unsubscribe);
      closeIfOffline();
      return socket;
    },
    subscribeToChanges(listener) {
      const unsubscribeFromNetwork = network.subscribeToChanges(listener);
      const unsubscribeFromSwitch = subscribeToSwitch(deviceName, listener);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromSwitch();
      };
    },
  };
}
