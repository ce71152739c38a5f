import { registerRootComponent } from 'expo';
import App from './App';
import { defineProximityTasks } from './src/services/alerts/proximity';
import { startCrashReports } from './src/services/platform/crash-reports';
import { defineSharingTask } from './src/services/position/live-position';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN, process.env.NODE_ENV);
defineProximityTasks();
defineSharingTask();
registerRootComponent(App);
