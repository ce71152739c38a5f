import { scrubBreadcrumb, scrubEvent } from '../utils/crash-report';

let loading = null;

const load = async (dsn) => {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return Sentry;
};

/** Loads Sentry, which then captures unhandled errors. Without a DSN, and in tests, it does nothing. */
export const startCrashReports = () => {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn && process.env.NODE_ENV !== 'test') loading ??= load(dsn).catch(() => null);
};

export const reportCrash = (error) => {
  loading?.then((Sentry) => Sentry?.captureException(error));
};
