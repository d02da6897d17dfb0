import * as Sentry from '@sentry/react-native';

/** Initializes Sentry, which captures unhandled errors. No `dsn` disables it. */
export function startCrashReporting(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // HTTP, touch and console breadcrumbs contain queries and company names.
    maxBreadcrumbs: 0,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });

  return {
    setUserId: id => Sentry.setUser(id ? { id } : null),
    reportError: error => Sentry.captureException(error),
    /** `route` is a template such as `GET /reports/{id}`, never a URL. */
    reportApiFailure: ({ route, status, code }) =>
      Sentry.captureMessage(`API call failed: ${route}`, {
        level: status >= 500 ? 'error' : 'warning',
        tags: { route, status, code },
        fingerprint: [route, code],
      }),
  };
}
