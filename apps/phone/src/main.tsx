import { App } from '@turnout/client/app.tsx';
import { registerRootComponent } from 'expo';
import { definePollingTask } from './adapters/notifications.ts';
import { createPhonePlatform } from './platform.ts';
import { parseServerUrl } from './server-url.ts';

const platform = createPhonePlatform(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));

definePollingTask(platform);
registerRootComponent(() => <App platform={platform} />);
