import { randomUUID } from 'node:crypto';
import * as Api from '@tipahiya/shared';
import type { z } from 'zod';
import { requireRecord, type Store } from '../store.ts';
import type { AddRoute } from './route-table.ts';

type Favourite = Api.FavouriteAddress | Api.FavouriteRoute;
type CreationSchema = z.ZodType<Api.CreateFavouriteAddressRequest | Api.CreateFavouriteRouteRequest>;

function addListRoutes(
  addRoute: AddRoute,
  path: string,
  favourites: Map<string, Favourite>,
  creationSchema: CreationSchema,
): void {
  function listFavourites(riderId: string): Favourite[] {
    return [...favourites.values()].filter((favourite) => favourite.riderId === riderId);
  }

  function getFavourite(riderId: string, favouriteId: string): Favourite {
    const favourite = listFavourites(riderId).find(({ id }) => id === favouriteId);
    return requireRecord(favourite, `favourite ${favouriteId}`);
  }

  function saveFavourite(favourite: Favourite): Favourite {
    const otherFavourites = listFavourites(favourite.riderId).filter(({ id }) => id !== favourite.id);
    if (otherFavourites.length >= Api.MAX_FAVOURITE_COUNT) {
      throw new Api.ApiError('FAVOURITE_LIMIT_REACHED', `${path} holds ${otherFavourites.length} favourites`);
    }
    if (otherFavourites.some(({ label }) => label.toLowerCase() === favourite.label.toLowerCase())) {
      throw new Api.ApiError('FAVOURITE_LABEL_IN_USE', `label ${favourite.label} is in use`);
    }
    favourites.set(favourite.id, favourite);
    return favourite;
  }

  addRoute('get', path, 'rider', ({ user }) => listFavourites(user.id));

  addRoute('post', path, 'rider', ({ user, parseBody }) => {
    const body = parseBody(creationSchema);
    if ('pickup' in body) Api.assertRouteIsBookable(body.pickup, body.drop);
    return saveFavourite({ ...body, id: randomUUID(), riderId: user.id });
  });

  addRoute('patch', `${path}/:id`, 'rider', ({ user, parseId, parseBody }) =>
    saveFavourite({ ...getFavourite(user.id, parseId()), ...parseBody(Api.renameFavouriteRequestSchema) }),
  );

  addRoute('delete', `${path}/:id`, 'rider', ({ user, parseId }) => {
    favourites.delete(getFavourite(user.id, parseId()).id);
  });
}

export function addFavouriteRoutes(addRoute: AddRoute, { favouriteAddresses, favouriteRoutes }: Store): void {
  addListRoutes(
    addRoute,
    '/favourites/addresses',
    favouriteAddresses,
    Api.createFavouriteAddressRequestSchema,
  );
  addListRoutes(addRoute, '/favourites/routes', favouriteRoutes, Api.createFavouriteRouteRequestSchema);
}
