import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapContent } from '@/components/map';
import { MapScreen } from '@/components/map-screen';
import { useAndroidBack } from '@/hooks/use-android-back';
import {
  useApproximatePosition,
  useOwnPosition,
  useRouteDraft,
  type LabelledRoute,
} from '@/hooks/use-route-draft';
import { useDependencies, useRiderServices } from '@/hooks/use-services';
import { useMeterTariffsQuery, useTipRatesQuery } from '@/queries/pricing';
import { INITIAL_ROUTE_DRAFT, moveRoutePoint } from '@/stores/route-draft-store';
import { SaveFavouriteButton } from '../favourites/save-favourite-button';
import { ConfirmationNotice, LocationBanner } from './booking-banners';
import { DestinationSheet } from './destination-sheet';
import { ModePicker, ModePickerFooter } from './mode-picker';

/** Reads the phone's position now and on each return to the app, as from the system's settings. */
function useOwnLocationRefresh(): void {
  const { appState } = useDependencies();
  const { ownLocation } = useRiderServices();
  useEffect(() => {
    ownLocation.refreshPosition();
    return appState.subscribe((isForeground) => {
      if (isForeground) ownLocation.refreshPosition();
    });
  }, [appState, ownLocation]);
}

function useBookingMap(route: LabelledRoute): MapContent {
  const { t } = useTranslation();
  const { routeDraftStore } = useRiderServices();
  const ownPosition = useOwnPosition();
  const approximatePosition = useApproximatePosition();
  const points = [route.pickup?.address, route.drop?.address].filter((point) => point !== undefined);

  return {
    accessibilityLabel: t('rider.map'),
    focusPoints: points.length === 0 && approximatePosition ? [approximatePosition] : points,
    pickup: route.pickup?.address,
    drop: route.drop?.address,
    route: points,
    ownLocation: ownPosition,
    onMarkerDragEnd: (kind, coordinates) =>
      routeDraftStore.setState({ [kind]: moveRoutePoint(route[kind]?.point ?? null, coordinates) }),
  };
}

/** The rider's home. Its sheet asks for a drop and then becomes the mode picker, over the same map. */
export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { routeDraftStore, ownLocation } = useRiderServices();
  const route = useRouteDraft();
  const isPickerOpen = route.drop !== null;
  // Prices load before the picker opens, so that it has them at once, and also offline.
  const tipRates = useTipRatesQuery({ isPolling: useIsFocused() && isPickerOpen });
  const { data: meterTariffs = [] } = useMeterTariffsQuery();
  const closePicker = isPickerOpen ? () => routeDraftStore.setState(INITIAL_ROUTE_DRAFT) : undefined;
  const map = useBookingMap(route);
  useAndroidBack(closePicker);
  useOwnLocationRefresh();

  function movePickupToOwnLocation(): void {
    if (ownLocation.store.getState().position) routeDraftStore.setState({ pickup: 'own_location' });
    ownLocation.requestPosition();
  }

  return (
    <MapScreen
      map={map}
      onBack={closePicker}
      topRight={<SaveFavouriteButton route={route} />}
      notices={<ConfirmationNotice />}
      locate={isPickerOpen ? undefined : { label: t('rider.myLocation'), onPress: movePickupToOwnLocation }}
      sheetMaxHeight={isPickerOpen ? '88%' : '55%'}
      footer={isPickerOpen && <ModePickerFooter route={route} tipRates={tipRates} />}
    >
      {!route.pickup && !isPickerOpen && <LocationBanner />}
      {isPickerOpen ? (
        <ModePicker route={route} tipRates={tipRates} meterTariffs={meterTariffs} />
      ) : (
        <DestinationSheet pickup={route.pickup} />
      )}
    </MapScreen>
  );
}
