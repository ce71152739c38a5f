// Breadcrumbs quote addresses, console output and what was touched. A native crash passes through no filter of ours,
// so none are recorded at all.
const PRIVATE = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  beforeSend: ({ user, request, extra, breadcrumbs, ...event }) => event,
};

let loading = null;

// The variable is read as the app is built, so a build without it leaves Sentry out.
const loadSentry = () => (process.env.EXPO_PUBLIC_SENTRY_DSN ? import('@sentry/react-native') : Promise.reject());

/** Loads Sentry, which then captures unhandled errors. Without a DSN, and in tests, it does nothing. */
export const startCrashReports = (dsn, environment, load = loadSentry) => {
  if (!dsn || environment === 'test') return;
  loading = load()
    .then((Sentry) => {
      Sentry.init({ dsn, environment, ...PRIVATE });
      return Sentry;
    })
    .catch((error) => console.warn('Crash reports are off:', error));
};

export const reportCrash = (error) => loading?.then((Sentry) => Sentry?.captureException(error));
