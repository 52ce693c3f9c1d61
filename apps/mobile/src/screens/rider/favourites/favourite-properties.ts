import type { IconName } from '@/components/ui';
import type { Favourite } from '@/queries/favourites';
import type { RouteDraft } from '@/stores/route-draft-store';

/** A route sets both points, and an address sets the drop. */
export function getFavouritePoints(favourite: Favourite): Partial<RouteDraft> {
  return 'pickup' in favourite ? { pickup: favourite.pickup, drop: favourite.drop } : { drop: favourite };
}

export function getFavouriteIcon(favourite: Favourite): IconName {
  return 'pickup' in favourite ? 'navigate' : 'star';
}
