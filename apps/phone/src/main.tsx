import { App } from '@turnout/client/app.tsx';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { definePollingTask } from './adapters/notifications.ts';
import { useAppFonts } from './fonts.ts';
import { createPhonePlatform } from './platform.ts';
import { parseServerUrl } from './server-url.ts';

const platform = createPhonePlatform(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));

function PhoneApp(): ReactElement | null {
  return useAppFonts() ? <App platform={platform} /> : null;
}

definePollingTask(platform);
registerRootComponent(PhoneApp);
