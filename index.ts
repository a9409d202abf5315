import { registerRootComponent } from 'expo';

import { logUncaughtErrors } from '@/store/errorLog';

import App from './App';

logUncaughtErrors();
registerRootComponent(App);
