import { registerRootComponent } from 'expo';
import App from './App';
import { defineProximityTasks } from './src/services/alerts/proximity';
import { browser } from './src/services/platform/browser';
import { startCrashReports } from './src/services/platform/crash-reports';
import { defineSharingTask } from './src/services/position/live-position';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN, process.env.NODE_ENV);
browser?.start();
defineProximityTasks();
defineSharingTask();
registerRootComponent(App);
