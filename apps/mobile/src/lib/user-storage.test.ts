import { FakeStorage } from '../../test/fake-storage';
import { clearUserStorage, openUserStorage } from './user-storage';

it("hides one user's keys from another", async () => {
  const storage = new FakeStorage();

  await openUserStorage(storage, 'asha').setItem('recents', 'Office');

  expect(await openUserStorage(storage, 'ravi').getItem('recents')).toBeNull();
});

it('discards a write after close', async () => {
  const storage = new FakeStorage();
  const userStorage = openUserStorage(storage, 'asha');

  userStorage.close();
  await userStorage.setItem('recents', 'Office');

  expect(storage.items.size).toBe(0);
});

it('clears other users, and keeps the excepted user and keys of no user', async () => {
  const storage = new FakeStorage();
  await storage.setItem('language', 'kn');
  await openUserStorage(storage, 'asha').setItem('recents', 'Office');
  await openUserStorage(storage, 'ravi').setItem('recents', 'Market');

  await clearUserStorage(storage, 'ravi');

  expect([...storage.items.values()]).toEqual(['kn', 'Market']);
});
