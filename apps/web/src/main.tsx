import { App } from '@turnout/client/app.tsx';
import { registerRootComponent } from 'expo';
import { createWebPlatform } from './platform.ts';

const platform = createWebPlatform(window.location.origin);

registerRootComponent(() => <App platform={platform} />);
