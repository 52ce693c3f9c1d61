import { describe, expect, it } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { useSharedServer } from '../support/test-server.ts';
import { createRider } from '../support/users.ts';

useSharedServer();

const ADDRESS = { lat: 12.93, lng: 77.62, text: 'Market Road', note: 'Flat 12' };
const ROUTE = { pickup: ADDRESS, drop: { lat: 12.97, lng: 77.64, text: 'Railway Station' } };

describe.each([
  ['/favourites/addresses', ADDRESS],
  ['/favourites/routes', ROUTE],
])('%s', (path, fields) => {
  const listFavourites = (rider) => rider.requestBody('GET', path);
  const createFavourite = (rider, label) => rider.requestBody('POST', path, { label, ...fields });
  const renameFavourite = (rider, { id }, label) => rider.requestBody('PATCH', `${path}/${id}`, { label });
  const deleteFavourite = (rider, { id }) => rider.requestBody('DELETE', `${path}/${id}`);

  it('lists favourites in the order in which they were saved', async () => {
    const rider = await createRider();
    await createFavourite(rider, 'Office');
    await createFavourite(rider, 'घर');

    expect(await listFavourites(rider)).toMatchObject([
      { label: 'Office', ...fields },
      { label: 'घर', ...fields },
    ]);
  });

  it('renames a favourite to its own label in another case', async () => {
    const rider = await createRider();

    await renameFavourite(rider, await createFavourite(rider, 'office'), 'Office');

    expect(await listFavourites(rider)).toMatchObject([{ label: 'Office' }]);
  });

  it('deletes a favourite', async () => {
    const rider = await createRider();

    await deleteFavourite(rider, await createFavourite(rider, 'Office'));

    expect(await listFavourites(rider)).toEqual([]);
  });

  it('refuses a label that differs from another only in case, spaces and Unicode form', async () => {
    const rider = await createRider();
    await createFavourite(rider, 'Caf\u00E9');

    expect(await getOutcome(createFavourite(rider, ' CAFE\u0301 '))).toBe('FAVOURITE_LABEL_IN_USE');
  });

  it("refuses a rename to another favourite's label", async () => {
    const rider = await createRider();
    await createFavourite(rider, 'Home');
    const favourite = await createFavourite(rider, 'Office');

    expect(await getOutcome(renameFavourite(rider, favourite, 'home'))).toBe('FAVOURITE_LABEL_IN_USE');
  });

  it('holds the limit of 20 under parallel requests', async () => {
    const rider = await createRider();

    const counts = await countOutcomes(
      Array.from({ length: 25 }, (_, index) => createFavourite(rider, `Label ${index}`)),
    );

    expect(counts).toEqual({ OK: 20, FAVOURITE_LIMIT_REACHED: 5 });
  });

  it("hides one rider's favourite from another", async () => {
    const favourite = await createFavourite(await createRider(), 'Office');
    const otherRider = await createRider();

    expect(await listFavourites(otherRider)).toEqual([]);
    expect(await getOutcome(renameFavourite(otherRider, favourite, 'Mine'))).toBe('NOT_FOUND');
    expect(await getOutcome(deleteFavourite(otherRider, favourite))).toBe('NOT_FOUND');
  });
});

it('lets an address and a route share a label', async () => {
  const rider = await createRider();
  await rider.createFavouriteAddress({ label: 'Office', ...ADDRESS });

  expect(await getOutcome(rider.createFavouriteRoute({ label: 'Office', ...ROUTE }))).toBe('OK');
});
