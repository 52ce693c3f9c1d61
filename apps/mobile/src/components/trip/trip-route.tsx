import type { Address } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteRail } from '@/components/ui';

interface TripRouteProps {
  /** A trip, a hail or a favourite route. */
  route: { pickup: Address; drop: Address };
  compact?: boolean;
}

export function TripRoute({ route: { pickup, drop }, compact }: TripRouteProps): ReactNode {
  const { t } = useTranslation();
  // The addresses of a deleted rider's trips are empty.
  const placeholder = t('common.removedAddress');
  return (
    <RouteRail
      compact={compact}
      pickup={{ label: t('common.pickup'), text: pickup.text || placeholder, note: pickup.note }}
      drop={{ label: t('common.drop'), text: drop.text || placeholder, note: drop.note }}
    />
  );
}
