import { FlashList } from '@shopify/flash-list';
import type { Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryStatus, RequestError } from '@/components/request-error';
import { EmptyState, Spinner } from '@/components/ui';
import { useCompletedTripsQuery } from '@/queries/completed-trips';
import { TipNotice } from './tip-notice';
import { TripCard } from './trip-card';

// By default FlashList holds the visible rows in place, which would hide a new trip above the top edge.
const CONTENT_POSITION_OPTIONS = { disabled: true };
const EMPTY_CONTENT_STYLE = { flexGrow: 1 };

interface CompletedTripListProps {
  /** Scrolls with the list. */
  header?: ReactNode;
  onTripPress?: (trip: Trip) => void;
  /** Refreshes the data of `header` when the list is pulled. */
  onRefresh?: () => Promise<unknown>;
}

/** The user's completed trips, with pagination, pull to refresh, and the empty and error states. */
export function CompletedTripList({ header, onTripPress, onRefresh }: CompletedTripListProps): ReactNode {
  const { t } = useTranslation();
  const trips = useCompletedTripsQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasTrips = Boolean(trips.data?.length);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([trips.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (trips.hasNextPage && !trips.isFetchingNextPage) void trips.fetchNextPage();
  }

  return (
    <FlashList
      data={trips.data}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item: trip }) => (
        <View className="px-6 pt-3">
          <TripCard trip={trip} onPress={onTripPress} />
        </View>
      )}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      onEndReached={loadNextPage}
      contentContainerStyle={hasTrips ? undefined : EMPTY_CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-4 px-6 pt-2">
          {header}
          {hasTrips && !trips.isFetchNextPageError && <QueryStatus query={trips} />}
          {hasTrips && <TipNotice />}
        </View>
      }
      ListEmptyComponent={
        <View className="grow px-6 pt-5">
          <QueryStatus fillsScreen={!header} query={trips} />
          {trips.data && <EmptyState illustration="history" title={t('common.completedTrips.empty')} />}
        </View>
      }
      ListFooterComponent={
        <View className="px-6 py-3">
          {trips.isFetchingNextPage && <Spinner />}
          {trips.isFetchNextPageError && <RequestError error={trips.error} onRetry={loadNextPage} />}
        </View>
      }
    />
  );
}
