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
import { HailList, HailStatusNotice } from './hail-list';
import { OnlineSwitch } from './online-switch';
import { TodayTotals } from './today-totals';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { positionSource, deviceAccess } = useDriverServices();
  const canLocate = useStore(deviceAccess.store, (state) => state.locationAccess === 'granted');
  const profileQuery = useDriverProfileQuery();
  const profile = profileQuery.data;
  const hails = usePendingHails();
  // Several cards leave too little of the map for a route.
  const mappedHail = hails.length === 1 ? hails[0] : undefined;

  const hailRoute = mappedHail ? [mappedHail.pickup, mappedHail.drop] : [];
  const map: MapContent = {
    accessibilityLabel: t('driver.map.label'),
    focusPoints: hailRoute,
    route: hailRoute,
    pickup: mappedHail?.pickup,
    drop: mappedHail?.drop,
    driver: { mode: profile?.mode ?? 'auto', positionSource },
  };

  const notices = <HailStatusNotice hailCount={hails.length} />;

  if (hails.length > 0) {
    return (
      <MapScreen map={map} notices={notices} sheetMaxHeight="88%">
        <HailList hails={hails} />
      </MapScreen>
    );
  }
  return (
    <MapScreen
      map={map}
      notices={notices}
      locate={canLocate ? { label: t('driver.map.locate') } : undefined}
      sheetMaxHeight="88%"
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
