import type { ReactNode } from 'react';
import { RequestError } from '@/components/request-error';
import { Button } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-connectivity';
import { useRiderServices } from '@/hooks/use-services';
import { useTripSearch, type SearchRequest } from '@/queries/trip-search';
import { addRecentDestination } from '@/stores/booking-preferences-store';

interface SearchButtonProps {
  label: string;
  /** Its `tipRate` must be on screen. */
  request: SearchRequest;
}

export function SearchButton({ label, request }: SearchButtonProps): ReactNode {
  const { tripNotifier, preferencesStore } = useRiderServices();
  const isOffline = useIsOffline();
  const { startSearch, isPending, error } = useTripSearch(request);

  function handlePress(): void {
    startSearch();
    tripNotifier.requestPermissionOnce();
    addRecentDestination(preferencesStore, request.drop);
  }

  return (
    <>
      {!isOffline && <RequestError error={error} />}
      <Button label={label} loading={isPending} disabled={isOffline} onPress={handlePress} />
    </>
  );
}
