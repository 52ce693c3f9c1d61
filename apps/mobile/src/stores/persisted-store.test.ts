import { FakeStorage } from '../../test/fake-storage';
import { loadPersistedStore } from './persisted-store';

function loadCounterStore(storage) {
  return loadPersistedStore({ storage, key: 'counter', formatVersion: 1, initialState: { count: 0 } });
}

it('restores the stored state', async () => {
  const storage = new FakeStorage();
  (await loadCounterStore(storage)).setState({ count: 3 });

  expect((await loadCounterStore(storage)).getState()).toEqual({ count: 3 });
});

it('starts from the initial state when the stored value is truncated', async () => {
  const storage = new FakeStorage();
  await storage.setItem('counter', '{"state":{"cou');

  expect((await loadCounterStore(storage)).getState()).toEqual({ count: 0 });
});
