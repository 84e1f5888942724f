import { jest } from '@jest/globals';
import { memoize } from 'es-toolkit/function/memoize';

// jest-expo provides an `ExpoGo` module, which makes libraries behave as they do inside Expo Go.
const standIns = new Map([['ExpoGo', null]]);

// jest-expo has already replaced these two lookups, with ones that create a new mock on each call.
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const getMockModule = memoize(expoModulesCore[lookupName]);
  expoModulesCore[lookupName] = (name) =>
    standIns.has(name) ? standIns.get(name) : getMockModule(name);
}

/**
 * Provides the native side of an Expo package, whose JavaScript then runs unchanged. `name` is the
 * argument of the package's `requireNativeModule` call. The returned module can `emit` events.
 */
export function installExpoModule(name, members) {
  const nativeModule = Object.assign(new expoModulesCore.NativeModule(), members);
  standIns.set(name, nativeModule);
  return nativeModule;
}
