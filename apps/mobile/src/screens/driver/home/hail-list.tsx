import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RequestError } from '@/components/request-error';
import { Badge, Banner, useAnnouncement } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-connectivity';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useDriverServices } from '@/hooks/use-services';
import { useTapGuard } from '@/hooks/use-tap-guard';
import type { HailNotice, PendingHail } from '@/services/driver/hail-service';
import { HailCard } from './hail-card';

const NOTICE_TEXT_KEYS = {
  taken: 'errors.api.TRIP_ALREADY_ASSIGNED',
  expired: 'errors.api.HAIL_EXPIRED',
  cancelled: 'driver.hail.cancelled',
} as const satisfies Record<HailNotice, string>;

function useHailNotice(): HailNotice | null {
  return useStore(useDriverServices().hailService.store, (state) => state.notice);
}

export function HailNoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const notice = useHailNotice();
  return notice && <Banner tone="warning" icon="information-circle" message={t(NOTICE_TEXT_KEYS[notice])} />;
}

/** Tells of the cards that may be scrolled out of view. */
export function HailCountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('driver.hail.count', { count });
  useAnnouncement(label);
  return count > 1 && <Badge tone="success" icon="notifications" label={label} />;
}

export function HailList({ hails }: { hails: PendingHail[] }): ReactNode {
  const { hailService } = useDriverServices();
  const acceptHail = useMutation({ mutationFn: (hailId: string) => hailService.acceptHail(hailId) });
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isCompact = !useIsTallWindow() && hails.length > 1;
  const notice = useHailNotice();
  // The sheet grows from the bottom, so any card or banner that comes or goes can move every card.
  const hasJustMoved = useTapGuard(
    [...hails.map((hail) => hail.tripId), isFocused, isOffline, notice, acceptHail.isError].join(),
  );

  return (
    <>
      <RequestError error={acceptHail.error} />
      {hails.map((hail) => (
        <HailCard
          key={hail.id}
          hail={hail}
          isAccepting={acceptHail.isPending && acceptHail.variables === hail.id}
          isDisabled={hasJustMoved || acceptHail.isPending}
          isOffline={isOffline}
          isCompact={isCompact}
          onAccept={() => acceptHail.mutate(hail.id)}
          onIgnore={() => hailService.ignoreHail(hail.id)}
        />
      ))}
    </>
  );
}
