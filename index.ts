import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { logUncaughtErrors } from '@/store/errorLog';
import { launchEarly } from '@/store/launch';
import { bundledFonts } from '@/theme/fonts';

import App from './App';

logUncaughtErrors();
launchEarly();
// The gate asks for them again, and copes if they fail.
loadAsync(bundledFonts).catch(() => undefined);
registerRootComponent(App);
