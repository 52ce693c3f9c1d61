import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '@/device/crash-reporter';
import { scrubBreadcrumb, scrubEvent } from './scrub-crash-report';

// Forwarded to the iOS SDK. Its own breadcrumbs hold query strings, and a native crash bypasses beforeSend.
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false };

/** Reports nothing when `dsn` is undefined. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn !== undefined) {
    Sentry.init({
      ...NATIVE_OPTIONS,
      dsn,
      sendDefaultPii: false,
      // A native crash is sent from disk at the next start. Older events are dropped while Sentry is unreachable.
      maxCacheItems: 1,
      enableAutoSessionTracking: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
    });
  }

  return {
    setUser: (user) => Sentry.setTags({ userId: user?.id, role: user?.role }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
