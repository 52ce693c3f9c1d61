import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { CrashReporter } from '@/device/crash-reporter';
import type { KeyValueStorage } from '@/device/storage';
import type { Unsubscribe } from './unsubscribe';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on disk, without any property named `phone`. */
      persist?: boolean;
    };
  }
}

// Later releases must read this one's cache. The library deletes a cache of another version, so a new shape of a
// persisted query needs both a new version and a `deserialize` option that migrates the data and its `buster`.
const FORMAT_VERSION = '1';
// Every restored page is refetched, and Android cannot read a stored value of over 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 5;

function isPersisted(query: Pick<Query, 'meta'> & { state: { data: unknown } }): boolean {
  return query.meta?.persist === true && query.state.data !== undefined;
}

function filterPersistedProperty(key: string, value: unknown): unknown {
  if (key === 'phone') return undefined;
  const isPageList = (key === 'pages' || key === 'pageParams') && Array.isArray(value);
  return isPageList ? value.slice(0, MAX_PERSISTED_PAGE_COUNT) : value;
}

/** A query is restored as stale data, also when its latest refetch had failed. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } }, filterPersistedProperty);
}

/** Restores the queries that have `meta.persist`, then saves them whenever one receives data. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): Promise<Unsubscribe> {
  const options = {
    queryClient,
    // A throttled write would be lost when the app is killed just after a change.
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      serialize: serializeClient,
      throttleTime: 0,
    }),
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  };

  // The library deletes an unreadable cache before it rejects.
  await persistQueryClientRestore(options).catch(crashReporter.reportError);

  // persistQueryClientSubscribe would rewrite the cache for every event of every query, such as a driver's ping.
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isPersisted(event.query)) {
      void persistQueryClientSave(options);
    }
  });
}
