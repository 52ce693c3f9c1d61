import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, SECOND_MS } from '@tipahiya/shared';
import type { CrashReporter } from '@/device/crash-reporter';
import { hasErrorCode, NetworkError } from './request-errors';

const MAX_QUERY_RETRY_COUNT = 2;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof ApiError || error instanceof NetworkError)) crashReporter.reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        // react-query's online and focus managers are global, so `startServerSync` triggers refetches instead.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: 30 * SECOND_MS,
        // A garbage-collected query would also leave the disk cache.
        gcTime: Infinity,
        // A NetworkError is not retried here: queries are refetched when the server is reachable again.
        retry: (retryCount, error) =>
          retryCount < MAX_QUERY_RETRY_COUNT && hasErrorCode(error, 'DATABASE_UNAVAILABLE', 'INTERNAL_ERROR'),
      },
      // The default mode pauses a mutation while offline, and would later book a trip that nobody waits for.
      mutations: { networkMode: 'always', gcTime: SECOND_MS / 2 },
    },
  });
}
