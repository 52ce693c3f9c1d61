import type { RouteColumns } from '@tipahiya/database';
import type { Address } from '@tipahiya/shared';

interface Route {
  pickup: Address;
  drop: Address;
}

/** Stores an absent or empty note as NULL. */
export function mapNoteToColumn(note: string | undefined): string | null {
  return note === undefined || note === '' ? null : note;
}

export function mapRouteToColumns({ pickup, drop }: Route): RouteColumns {
  return {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupText: pickup.text,
    pickupNote: mapNoteToColumn(pickup.note),
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropText: drop.text,
    dropNote: mapNoteToColumn(drop.note),
  };
}

export function mapRouteWithoutNotes(row: RouteColumns): Route {
  return {
    pickup: { lat: row.pickupLat, lng: row.pickupLng, text: row.pickupText },
    drop: { lat: row.dropLat, lng: row.dropLng, text: row.dropText },
  };
}

export function mapRouteWithNotes(row: RouteColumns): Route {
  const { pickup, drop } = mapRouteWithoutNotes(row);
  return {
    pickup: { ...pickup, note: row.pickupNote ?? undefined },
    drop: { ...drop, note: row.dropNote ?? undefined },
  };
}
