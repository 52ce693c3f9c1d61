import type { DriverProfile } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MapContent } from '@/components/map';
import { MapScreen } from '@/components/map-screen';
import { QueryStatus } from '@/components/request-error';
import { Button } from '@/components/ui';
import { usePendingHails } from '@/hooks/use-driver-state';
import { useDriverServices } from '@/hooks/use-services';
import { useDriverNavigation } from '@/navigation/driver-routes';
import { useDriverProfileQuery } from '@/queries/driver-profile';
import { CommandStatus } from '../command-status';
import { DeviceProblemBanner } from '../device-problem-banner';
import { getProfileState, VerificationBanner } from '../verification-banner';
import { HailCountBadge, HailList, HailNoticeBanner } from './hail-list';
import { OnlineSwitch } from './online-switch';
import { TodayTotals } from './today-totals';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { positionSource, deviceAccess } = useDriverServices();
  const canLocate = useStore(deviceAccess.store, (state) => state.locationAccess === 'granted');
  const profileQuery = useDriverProfileQuery();
  const profile = profileQuery.data;
  const hails = usePendingHails();
  const [firstHail] = hails;

  const hailRoute = firstHail ? [firstHail.pickup, firstHail.drop] : [];
  const map: MapContent = {
    accessibilityLabel: t('driver.map.label'),
    focusPoints: hailRoute,
    route: hailRoute,
    pickup: firstHail?.pickup,
    drop: firstHail?.drop,
    driver: { mode: profile?.mode ?? 'auto', positionSource },
  };

  if (firstHail) {
    return (
      <MapScreen
        map={map}
        topCenter={<HailCountBadge count={hails.length} />}
        banner={<HailNoticeBanner />}
        sheetMaxHeight="88%"
      >
        <HailList hails={hails} />
      </MapScreen>
    );
  }
  return (
    <MapScreen
      map={map}
      banner={<HailNoticeBanner />}
      locate={canLocate ? { label: t('driver.map.locate') } : undefined}
      footer={profile !== undefined && <OnlineSwitch profile={profile} />}
    >
      <QueryStatus query={profileQuery} />
      <CommandStatus />
      {profile?.online && <DeviceProblemBanner isOnTrip={false} />}
      {profile !== undefined && <ProfileSummary profile={profile} />}
    </MapScreen>
  );
}

function ProfileSummary({ profile }: { profile: DriverProfile | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useDriverNavigation();
  const state = getProfileState(profile);
  if (state === 'verified') return <TodayTotals />;

  return (
    <>
      <VerificationBanner profile={profile} />
      {state !== 'pending' && (
        <Button
          label={t(
            state === 'rejected' ? 'driver.verification.editDetails' : 'driver.verification.addDetails',
          )}
          onPress={() => navigation.navigate('DriverProfile')}
        />
      )}
    </>
  );
}
