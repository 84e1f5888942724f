// In a development build, expo-sqlite opens a socket to Expo CLI for its inspector. No CLI runs here.
import { jest } from '@jest/globals';

jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: () => {} }),
}));
