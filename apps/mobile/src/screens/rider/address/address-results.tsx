import type { Address, Coordinates, GeocodeResult } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '@/components/request-error';
import { EmptyState, IconButton, ListRow, LoadingState, Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatDistance } from '@/lib/format';
import { useAddressSearchQuery } from '@/queries/address-search';

const DEBOUNCE_DELAY_MS = 250;

interface AddressResultsProps {
  query: string;
  /** Results near this point come first, and show their distance from it. */
  origin: Coordinates | null;
  onSelect: (address: Address) => void;
  onShowOnMap: (address: Address) => void;
}

function describeResult(t: TFunction, { distanceKm, locality }: GeocodeResult): string {
  return [distanceKm !== null && formatDistance(t, distanceKm), locality].filter(Boolean).join(' · ');
}

export function AddressResults({ query, origin, onSelect, onShowOnMap }: AddressResultsProps): ReactNode {
  const { t } = useTranslation();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const { data: results, error, isPlaceholderData, refetch } = useAddressSearchQuery(debouncedQuery, origin);
  const areResultsStale = isPlaceholderData || query !== debouncedQuery;

  if (!results && error) return <RequestError error={error} onRetry={() => void refetch()} />;
  if (!results || (areResultsStale && results.length === 0))
    return <LoadingState label={t('common.loading')} />;
  if (results.length === 0) {
    return (
      <EmptyState
        compact
        illustration="noDriver"
        title={t('rider.addressSearch.noResults')}
        message={t('rider.addressSearch.noResultsAdvice')}
      />
    );
  }

  return (
    <View aria-busy={areResultsStale} className={areResultsStale ? 'opacity-60' : ''}>
      {results.map((result) => (
        <ListRow
          key={`${result.text} ${result.lat} ${result.lng}`}
          icon="location-outline"
          title={result.name}
          subtitle={describeResult(t, result)}
          onPress={() => onSelect(result)}
          trailing={
            <View className="-mr-4">
              <IconButton
                icon="map-outline"
                label={t('rider.addressSearch.showOnMap', { name: result.name })}
                onPress={() => onShowOnMap(result)}
              />
            </View>
          }
        />
      ))}
      <Text variant="caption" color="textMuted" className="pt-3">
        {t('rider.addressSearch.credit')}
      </Text>
    </View>
  );
}
