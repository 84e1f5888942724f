import { App } from '@turnout/client/app.tsx';
import { setFontScale } from '@turnout/client/ui/theme/theme.ts';
import { registerRootComponent } from 'expo';
import { watchFontScale } from './adapters/font-scale.ts';
import { createWebPlatform } from './platform.ts';

const platform = createWebPlatform(window.location.origin);
watchFontScale(setFontScale);

registerRootComponent(() => <App platform={platform} />);
