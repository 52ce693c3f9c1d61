import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Chip, Icon, Text } from '@/components/ui';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useRecentDestinations, type LabelledPoint } from '@/hooks/use-route-draft';
import { useRiderServices } from '@/hooks/use-services';
import type { RideNavigation } from '@/navigation/rider-routes';
import { useFavouritesQuery } from '@/queries/favourites';
import { RecentDestinationRow } from '../address/recent-destination-row';
import { getFavouriteIcon, getFavouritePoints } from '../favourites/favourite-properties';
import { RoutePointRow } from './route-point-row';

// A longer prompt is set smaller, to stay on one line.
const LONG_PROMPT_LENGTH = 12;

function FavouriteChips(): ReactNode {
  const { routeDraftStore } = useRiderServices();
  const { data } = useFavouritesQuery();
  const favourites = data ? [...data.routes, ...data.addresses] : [];
  if (favourites.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="gap-2 px-5"
    >
      {favourites.map((favourite) => (
        <Chip
          key={favourite.id}
          icon={getFavouriteIcon(favourite)}
          label={favourite.label}
          onPress={() => routeDraftStore.setState(getFavouritePoints(favourite))}
        />
      ))}
    </ScrollView>
  );
}

export function DestinationSheet({ pickup }: { pickup: LabelledPoint | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RideNavigation>();
  const { routeDraftStore } = useRiderServices();
  const prompt = t('rider.home.whereTo');
  const recentCount = useIsTallWindow() ? 3 : 2;
  const recentDestinations = useRecentDestinations().slice(0, recentCount);

  return (
    <View>
      <RoutePointRow kind="pickup" point={pickup} />
      <Pressable
        role="button"
        aria-label={prompt}
        onPress={() => navigation.navigate('AddressSearch', { kind: 'drop' })}
        className="mb-2 min-h-14 flex-row items-center gap-3 rounded-control border-[1.5px] border-primary bg-primary-surface px-4 py-2 active:opacity-70"
      >
        <Icon name="search" color="primary" />
        <Text variant={prompt.length > LONG_PROMPT_LENGTH ? 'subtitle' : 'title'} className="flex-1">
          {prompt}
        </Text>
      </Pressable>
      <FavouriteChips />
      {recentDestinations.map((drop) => (
        <RecentDestinationRow
          key={drop.text}
          address={drop}
          onPress={() => routeDraftStore.setState({ drop })}
        />
      ))}
    </View>
  );
}
