import { registerRootComponent } from 'expo';
import { z } from 'zod';
import App from './App';
import { defineProximityTasks } from './src/services/alerts/proximity';
import { browser } from './src/services/platform/browser';
import { startCrashReports } from './src/services/platform/crash-reports';
import { defineSharingTask } from './src/services/position/live-position';

// The page's security policy forbids eval. Zod asks only once, and gets the wrong answer while a debugger runs code.
if (browser) z.config({ jitless: true });
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN, process.env.NODE_ENV);
browser?.start();
defineProximityTasks();
defineSharingTask();
registerRootComponent(App);
