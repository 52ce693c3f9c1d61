import {
  getOnlyRow,
  type Executor,
  type FavouriteAddressRow,
  type favouriteAddresses,
  type FavouriteRouteRow,
  type favouriteRoutes,
} from '@tipahiya/database';
import { and, eq } from 'drizzle-orm';

export type FavouriteTable = typeof favouriteAddresses | typeof favouriteRoutes;
export type FavouriteRow = FavouriteAddressRow | FavouriteRouteRow;
export type NewFavouriteRow = FavouriteTable['$inferInsert'];
export type LabelColumns = Pick<FavouriteRow, 'label' | 'labelKey'>;

/** One rider's addresses, or one rider's routes. */
export interface FavouriteList {
  table: FavouriteTable;
  riderId: string;
}

export function listFavourites(
  executor: Executor,
  { table, riderId }: FavouriteList,
): Promise<FavouriteRow[]> {
  return executor.select().from(table).where(eq(table.riderId, riderId)).orderBy(table.createdAt);
}

export function countFavourites(executor: Executor, { table, riderId }: FavouriteList): Promise<number> {
  return executor.$count(table, eq(table.riderId, riderId));
}

export async function insertFavourite(
  executor: Executor,
  table: FavouriteTable,
  row: NewFavouriteRow,
): Promise<FavouriteRow> {
  return getOnlyRow<FavouriteRow>(await executor.insert(table).values(row).returning());
}

export async function updateFavouriteLabel(
  executor: Executor,
  { table, riderId }: FavouriteList,
  favouriteId: string,
  labelColumns: LabelColumns,
): Promise<FavouriteRow | undefined> {
  const [row] = await executor
    .update(table)
    .set(labelColumns)
    .where(and(eq(table.id, favouriteId), eq(table.riderId, riderId)))
    .returning();
  return row;
}

/** Returns false when the list has no such favourite. */
export async function deleteFavourite(
  executor: Executor,
  { table, riderId }: FavouriteList,
  favouriteId: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(table)
    .where(and(eq(table.id, favouriteId), eq(table.riderId, riderId)));
  return rowCount === 1;
}
