import { favouriteAddressSchema, favouriteRouteSchema, MAX_FAVOURITE_COUNT } from '@tipahiya/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPendingDriver, createRider } from '../../support/users.ts';
import { expectNoContent, expectRefusal, validateResponse } from '../assertions.ts';

const PICKUP = { lat: 12.93, lng: 77.62, text: 'Market Road', note: 'Gate 2' };
const DROP = { lat: 12.97, lng: 77.57, text: 'Railway Station' };

export function defineFavouriteTests() {
  describe.each([
    ['/favourites/addresses', favouriteAddressSchema, PICKUP],
    ['/favourites/routes', favouriteRouteSchema, { pickup: PICKUP, drop: DROP }],
  ])('%s', (path, schema, fields) => {
    let rider;
    let favourite;

    function sendFavourite(label) {
      return rider.sendRequest('POST', path, { ...fields, label });
    }

    function listFavourites() {
      return validateResponse(rider.sendRequest('GET', path), schema.array());
    }

    beforeEach(async () => {
      rider = await createRider();
      favourite = await validateResponse(sendFavourite('Office'), schema, 201);
    });

    it('lists favourites, oldest first', async () => {
      await sendFavourite('Home');

      expect(await listFavourites()).toMatchObject([{ ...fields, label: 'Office' }, { label: 'Home' }]);
    });

    it('renames a favourite', async () => {
      const request = rider.sendRequest('PATCH', `${path}/${favourite.id}`, { label: 'Work' });

      expect(await validateResponse(request, schema)).toEqual({ ...favourite, label: 'Work' });
    });

    it('deletes a favourite', async () => {
      await expectNoContent(rider.sendRequest('DELETE', `${path}/${favourite.id}`));

      expect(await listFavourites()).toEqual([]);
    });

    it('refuses a label that differs only in case', async () => {
      await expectRefusal(sendFavourite('OFFICE'), 'FAVOURITE_LABEL_IN_USE');
    });

    it('refuses a favourite beyond the limit', async () => {
      for (let index = 1; index < MAX_FAVOURITE_COUNT; index += 1) await sendFavourite(`Shop ${index}`);

      await expectRefusal(sendFavourite('Home'), 'FAVOURITE_LIMIT_REACHED');
    });

    it.each(['PATCH', 'DELETE'])("refuses %s of another rider's favourite", async (method) => {
      const otherRider = await createRider();

      await expectRefusal(
        otherRider.sendRequest(method, `${path}/${favourite.id}`, { label: 'Work' }),
        'NOT_FOUND',
      );
    });

    it('refuses a driver', async () => {
      const driver = await createPendingDriver();

      await expectRefusal(driver.sendRequest('GET', path), 'WRONG_ROLE');
    });
  });
}
