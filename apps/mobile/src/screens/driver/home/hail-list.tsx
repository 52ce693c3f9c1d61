import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RequestError } from '@/components/request-error';
import { Divider, MapNotice, useAnnouncement, useHasLargeText } from '@/components/ui';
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

/** Says why a card has gone, or else how many there are, since some may be scrolled out of view. */
export function HailStatusNotice({ hailCount }: { hailCount: number }): ReactNode {
  const { t } = useTranslation();
  const notice = useHailNotice();
  const countText = t('driver.hail.count', { count: hailCount });
  // A single hail has no notice to announce it.
  useAnnouncement(hailCount === 1 ? countText : null);

  if (notice)
    return <MapNotice tone="warning" icon="information-circle" message={t(NOTICE_TEXT_KEYS[notice])} />;
  return hailCount > 1 && <MapNotice tone="success" icon="notifications" message={countText} />;
}

export function HailList({ hails }: { hails: PendingHail[] }): ReactNode {
  const { hailService } = useDriverServices();
  const acceptHail = useMutation({ mutationFn: (hailId: string) => hailService.acceptHail(hailId) });
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isTallWindow = useIsTallWindow();
  const isCompact = useHasLargeText() || (!isTallWindow && hails.length > 1);
  const notice = useHailNotice();
  // The sheet grows from the bottom, so any card or banner that comes or goes can move every card.
  const hasJustMoved = useTapGuard(
    [...hails.map((hail) => hail.tripId), isFocused, isOffline, notice, acceptHail.isError].join(),
  );

  return (
    <>
      <RequestError error={acceptHail.error} />
      {hails.map((hail, index) => (
        <Fragment key={hail.id}>
          {index > 0 && <Divider />}
          <HailCard
            hail={hail}
            isAccepting={acceptHail.isPending && acceptHail.variables === hail.id}
            isDisabled={hasJustMoved || acceptHail.isPending}
            isOffline={isOffline}
            isCompact={isCompact}
            onAccept={() => acceptHail.mutate(hail.id)}
            onIgnore={() => hailService.ignoreHail(hail.id)}
          />
        </Fragment>
      ))}
    </>
  );
}
