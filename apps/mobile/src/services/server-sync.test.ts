import { createHail, DriverSession } from '../../test/sessions';

it('repeats a first fetch that began before the socket connected', async () => {
  const session = new DriverSession();
  await session.http.get.withImplementation(
    () => new Promise(() => undefined),
    async () => void (await session.start()),
  );
  session.replies['/hails'] = [createHail()];

  await session.emitEvent('status', 'connected');

  expect(session.services.hailService.store.getState().hails).toMatchObject([{ id: 'hail-1' }]);
});
