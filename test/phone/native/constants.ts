import { beforeEach } from '@jest/globals';
import { installExpoModule } from '../support/expo-modules.ts';

/** The `extra` section of the app config that the binary was built with. */
export const buildSettings = { hasGoogleMapsApiKey: true };

installExpoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  manifest: { name: 'Turnout', scheme: 'turnout', extra: buildSettings },
});

beforeEach(() => {
  buildSettings.hasGoogleMapsApiKey = true;
});
