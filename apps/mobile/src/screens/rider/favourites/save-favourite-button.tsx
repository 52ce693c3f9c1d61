import { calculateDistanceKm, type Coordinates } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { LabelledPoint, LabelledRoute } from '@/hooks/use-route-draft';
import { useRiderServices } from '@/hooks/use-services';
import { useFavouritesQuery } from '@/queries/favourites';
import { SaveFavouriteDialog } from './save-favourite-dialog';

function isSamePoint(draftPoint: LabelledPoint | null, savedPoint: Coordinates): boolean {
  return draftPoint !== null && calculateDistanceKm(draftPoint.point, savedPoint) === 0;
}

/** The star over the map. It is filled when the route, or the pickup that stands alone, is a favourite. */
export function SaveFavouriteButton({ route }: { route: LabelledRoute }): ReactNode {
  const { t } = useTranslation();
  const { confirmationStore } = useRiderServices();
  const { data: favourites } = useFavouritesQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { pickup, drop } = route;
  if (!pickup && !drop && !isDialogOpen) return null;

  const isSaved = drop
    ? favourites?.routes.some((saved) => isSamePoint(pickup, saved.pickup) && isSamePoint(drop, saved.drop))
    : favourites?.addresses.some((saved) => isSamePoint(pickup, saved));

  return (
    <>
      <IconButton
        variant="map"
        icon={isSaved ? 'star' : 'star-outline'}
        color={isSaved ? 'star' : 'text'}
        label={t('rider.favourites.add')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SaveFavouriteDialog
          route={route}
          onSaved={() => confirmationStore.setState(t('rider.favourites.saved'))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
