import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

export const camera = { isAllowed: true };

installExpoModule('ExpoCamera', {
  requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
});

beforeEach(() => {
  camera.isAllowed = true;
});
