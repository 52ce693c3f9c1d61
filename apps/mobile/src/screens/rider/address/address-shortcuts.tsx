import type { Address } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ListRow } from '@/components/ui';
import { useRecentDestinations } from '@/hooks/use-route-draft';
import { useFavouritesQuery } from '@/queries/favourites';
import { getFavouriteIcon } from '../favourites/favourite-properties';
import { SectionHeading } from '../section-heading';
import { RecentDestinationRow } from './recent-destination-row';

/** The addresses that need no typing and no network. */
export function AddressShortcuts({ onSelect }: { onSelect: (address: Address) => void }): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavouritesQuery().data?.addresses ?? [];
  const recentDestinations = useRecentDestinations();
  if (favourites.length === 0 && recentDestinations.length === 0) {
    return <Banner tone="neutral" icon="search" message={t('rider.addressSearch.hint')} />;
  }

  return (
    <>
      {recentDestinations.length > 0 && (
        <View>
          <SectionHeading text={t('rider.addressSearch.recent')} />
          {recentDestinations.map((address) => (
            <RecentDestinationRow key={address.text} address={address} onPress={() => onSelect(address)} />
          ))}
        </View>
      )}
      {favourites.length > 0 && (
        <View>
          <SectionHeading text={t('rider.favourites.title')} />
          {favourites.map((favourite) => (
            <ListRow
              key={favourite.id}
              icon={getFavouriteIcon(favourite)}
              title={favourite.label}
              subtitle={favourite.text}
              onPress={() => onSelect(favourite)}
            />
          ))}
        </View>
      )}
    </>
  );
}
