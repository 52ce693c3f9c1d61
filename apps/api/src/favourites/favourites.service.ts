import { Injectable } from '@nestjs/common';
import { Database, favouriteAddresses, favouriteRoutes, isUniqueViolation } from '@tipahiya/database';
import {
  ApiError,
  assertRouteIsBookable,
  MAX_FAVOURITE_COUNT,
  type CreateFavouriteAddressRequest,
  type CreateFavouriteRouteRequest,
} from '@tipahiya/shared';
import { mapNoteToColumn, mapRouteToColumns } from '../common/route-columns.ts';
import { lockUser } from '../users/users.repository.ts';
import { mapFavourite, mapLabelToColumns, type Favourite } from './favourite.mapper.ts';
import {
  countFavourites,
  deleteFavourite,
  insertFavourite,
  listFavourites,
  updateFavouriteLabel,
  type FavouriteList,
  type NewFavouriteRow,
} from './favourites.repository.ts';

type FavouriteKind = 'address' | 'route';

function getList(riderId: string, kind: FavouriteKind): FavouriteList {
  return { riderId, table: kind === 'address' ? favouriteAddresses : favouriteRoutes };
}

function rethrowLabelConflict(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw new ApiError(
    'FAVOURITE_LABEL_IN_USE',
    'label equals that of another favourite in the list, ignoring case',
  );
}

function createNotFoundError(kind: FavouriteKind, favouriteId: string): ApiError {
  return new ApiError('NOT_FOUND', `the rider has no favourite ${kind} ${favouriteId}`);
}

@Injectable()
export class FavouritesService {
  constructor(private readonly database: Database) {}

  async listFavourites(riderId: string, kind: FavouriteKind): Promise<Favourite[]> {
    const rows = await listFavourites(this.database.executor, getList(riderId, kind));
    return rows.map(mapFavourite);
  }

  createAddress(
    riderId: string,
    { label, note, ...address }: CreateFavouriteAddressRequest,
  ): Promise<Favourite> {
    return this.createFavourite('address', {
      riderId,
      ...mapLabelToColumns(label),
      ...address,
      note: mapNoteToColumn(note),
    });
  }

  createRoute(riderId: string, { label, ...route }: CreateFavouriteRouteRequest): Promise<Favourite> {
    assertRouteIsBookable(route.pickup, route.drop);
    return this.createFavourite('route', {
      riderId,
      ...mapLabelToColumns(label),
      ...mapRouteToColumns(route),
    });
  }

  async renameFavourite(
    riderId: string,
    kind: FavouriteKind,
    favouriteId: string,
    label: string,
  ): Promise<Favourite> {
    const update = updateFavouriteLabel(
      this.database.executor,
      getList(riderId, kind),
      favouriteId,
      mapLabelToColumns(label),
    );
    const row = await update.catch(rethrowLabelConflict);
    if (!row) throw createNotFoundError(kind, favouriteId);
    return mapFavourite(row);
  }

  async deleteFavourite(riderId: string, kind: FavouriteKind, favouriteId: string): Promise<void> {
    const isDeleted = await deleteFavourite(this.database.executor, getList(riderId, kind), favouriteId);
    if (!isDeleted) throw createNotFoundError(kind, favouriteId);
  }

  private createFavourite(kind: FavouriteKind, row: NewFavouriteRow): Promise<Favourite> {
    const list = getList(row.riderId, kind);
    return this.database.runTransaction(async (transaction) => {
      // The lock makes the limit hold under parallel requests.
      await lockUser(transaction, row.riderId);
      if ((await countFavourites(transaction, list)) >= MAX_FAVOURITE_COUNT) {
        throw new ApiError(
          'FAVOURITE_LIMIT_REACHED',
          `the ${kind} list already holds ${MAX_FAVOURITE_COUNT} favourites`,
        );
      }
      return mapFavourite(await insertFavourite(transaction, list.table, row).catch(rethrowLabelConflict));
    });
  }
}
