import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { QueryStatus } from '@/components/request-error';
import { Button, EmptyState } from '@/components/ui';
import { useBookingShortcut } from '@/hooks/use-booking-shortcut';
import { useRouteDraft } from '@/hooks/use-route-draft';
import { useFavouritesQuery, type Favourite } from '@/queries/favourites';
import { SectionHeading } from '../section-heading';
import { FavouriteCard } from './favourite-card';
import { SaveFavouriteDialog } from './save-favourite-dialog';

function FavouriteList({ title, favourites = [] }: { title: string; favourites?: Favourite[] }): ReactNode {
  if (favourites.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionHeading text={title} />
      {favourites.map((favourite) => (
        <FavouriteCard key={favourite.id} favourite={favourite} />
      ))}
    </View>
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavouritesQuery();
  const route = useRouteDraft();
  const { canBook, openBooking } = useBookingShortcut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { routes, addresses } = favourites.data ?? {};
  const hasMapPoint = route.pickup !== null || route.drop !== null;

  const addButton = (
    <Button
      icon="add"
      label={t('rider.favourites.addFromMap')}
      disabled={!hasMapPoint && !canBook}
      onPress={() => (hasMapPoint ? setIsDialogOpen(true) : openBooking({}))}
    />
  );

  return (
    <AppScreen title={t('rider.favourites.title')} footer={addButton}>
      <QueryStatus fillsScreen query={favourites} />
      {routes?.length === 0 && addresses?.length === 0 && (
        <EmptyState
          illustration="favourites"
          title={t('rider.favourites.empty')}
          message={t('rider.favourites.emptyAdvice')}
        />
      )}
      <FavouriteList title={t('rider.favourites.lists.routes')} favourites={routes} />
      <FavouriteList title={t('rider.favourites.lists.addresses')} favourites={addresses} />
      {isDialogOpen && <SaveFavouriteDialog route={route} onClose={() => setIsDialogOpen(false)} />}
    </AppScreen>
  );
}
