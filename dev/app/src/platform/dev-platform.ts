import { scopeStorage } from '@turnout/client/core/scoped-storage.ts';
import type { Platform } from '@turnout/client/platform/platform.ts';
import { createWebPlatform } from '@turnout/web/platform.ts';
import { addOfflineSwitch } from './offline-switch.ts';
import { createSimulatedGps } from './simulated-gps.ts';

const TOKEN_KEY = 'session-token';
/** The app in a tab of its own, outside the desk. It keeps the browser's real GPS. */
export const TAB_DEVICE_NAME = 'tab';

/**
 * The browser's adapters, wrapped to act as one simulated device. Its storage is separate from that
 * of every other device, and from its own for any other database.
 */
export function createDevPlatform(databaseId: string, deviceName: string): Platform {
  const webPlatform = createWebPlatform(window.location.origin);
  const storage = scopeStorage(webPlatform.storage, `${databaseId}:${deviceName}`);
  return {
    ...webPlatform,
    storage,
    tokenStorage: {
      readToken: () => storage.getItem(TOKEN_KEY),
      writeToken: (token) => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeItem(TOKEN_KEY),
    },
    network: addOfflineSwitch(webPlatform.network, deviceName),
    ...(deviceName !== TAB_DEVICE_NAME &&
      createSimulatedGps(webPlatform.location, storage, deviceName)),
  };
}
