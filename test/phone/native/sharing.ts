import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

export const shareSheet = { files: [] };

installExpoModule('ExpoSharing', {
  shareAsync: async (uri, options) => void shareSheet.files.push({ uri, ...options }),
});

beforeEach(() => {
  shareSheet.files = [];
});
