import { hashKey, QueryObserver, type QueryClient, type QueryObserverOptions } from '@tanstack/react-query';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';

/**
 * Keeps a query fetched with no view mounted, and calls `listener` whenever it receives data.
 * The call is synchronous, so it also happens while Android has paused the timers.
 */
export function observeQuery<Data>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data>,
  listener: () => void,
): Unsubscribe {
  const queryHash = hashKey(options.queryKey);
  return combineUnsubscribes(
    queryClient.getQueryCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.query.queryHash === queryHash
      ) {
        listener();
      }
    }),
    new QueryObserver(queryClient, options).subscribe(() => undefined),
  );
}
