import { setTimeout } from 'node:timers/promises';
import { FakeStorage } from '../../test/fake-storage';
import { createQueryClient } from './query-client';
import { startQueryPersistence } from './query-persistence';
import { NetworkError } from './request-errors';

const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
const queryKey = ['resource'];
const persistedQuery = { queryKey, meta: { persist: true }, staleTime: 0 };

let storage;
beforeEach(() => {
  storage = new FakeStorage();
});

async function startClient() {
  // Lets the writes of an earlier client finish.
  await setTimeout();
  const queryClient = createQueryClient(crashReporter);
  await startQueryPersistence(queryClient, storage, crashReporter);
  return queryClient;
}

async function restoreAfterFetching(data, options = persistedQuery) {
  await (await startClient()).fetchQuery({ ...options, queryFn: () => data });
  return (await startClient()).getQueryData(queryKey);
}

it('restores a query that opts in', async () => {
  expect(await restoreAfterFetching(['Office'])).toEqual(['Office']);
});

it('writes nothing for other queries', async () => {
  await restoreAfterFetching(['Office'], { queryKey });

  expect(storage.items.size).toBe(0);
});

it("leaves out a driver's phone number", async () => {
  const trip = { driver: { vehicleNo: 'KA01AB1234', phone: '+919876543210' } };

  expect(await restoreAfterFetching(trip)).toEqual({ driver: { vehicleNo: 'KA01AB1234' } });
  expect(storage.readContents()).not.toContain('9876543210');
});

it('keeps the first five pages of a long list', async () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];

  expect(await restoreAfterFetching({ pages, pageParams: pages })).toEqual({
    pages: [1, 2, 3, 4, 5],
    pageParams: [1, 2, 3, 4, 5],
  });
});

it('keeps the data of a query whose refetch has failed', async () => {
  const queryClient = await startClient();
  await queryClient.prefetchQuery({ ...persistedQuery, queryFn: () => 'cached' });
  await queryClient.prefetchQuery({ ...persistedQuery, queryFn: () => Promise.reject(new NetworkError()) });
  await setTimeout();

  await queryClient.prefetchQuery({ ...persistedQuery, queryKey: ['other'], queryFn: () => 'saved later' });

  const restoredClient = await startClient();
  expect(restoredClient.getQueryData(['other'])).toBe('saved later');
  expect(restoredClient.getQueryState(queryKey)).toMatchObject({ data: 'cached', error: null });
});
