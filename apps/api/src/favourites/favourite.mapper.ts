import type { FavouriteAddress, FavouriteRoute } from '@tipahiya/shared';
import { mapRouteWithNotes } from '../common/route-columns.ts';
import type { FavouriteRow, LabelColumns } from './favourites.repository.ts';

export type Favourite = FavouriteAddress | FavouriteRoute;

export function mapLabelToColumns(label: string): LabelColumns {
  return { label, labelKey: label.toLowerCase() };
}

export function mapFavourite(row: FavouriteRow): Favourite {
  const { id, riderId, label } = row;
  if ('pickupLat' in row) return { id, riderId, label, ...mapRouteWithNotes(row) };
  return { id, riderId, label, lat: row.lat, lng: row.lng, text: row.text, note: row.note ?? undefined };
}
