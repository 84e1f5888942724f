import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

const nativeModule = installExpoModule('ExpoNetwork', {});

export const connectivity = { isConnected: true };

/** While disconnected, `fetch` fails. Sockets are Node's own and are not affected. */
export function setConnected(isConnected) {
  connectivity.isConnected = isConnected;
  nativeModule.emit('onNetworkStateChanged', {
    type: isConnected ? 'WIFI' : 'NONE',
    isConnected,
    isInternetReachable: isConnected,
  });
}

beforeEach(() => setConnected(true));
