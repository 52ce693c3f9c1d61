import { parseGeocodeQuery, type Address } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { Button, Chip, Divider, FieldError, type RoutePointKind } from '@/components/ui';
import { useApproximatePosition, useOwnPosition, useRouteDraft } from '@/hooks/use-route-draft';
import { useRiderServices } from '@/hooks/use-services';
import type { RideScreenProps } from '@/navigation/rider-routes';
import { addRecentDestination } from '@/stores/booking-preferences-store';
import type { DraftPoint } from '@/stores/route-draft-store';
import { AddressResults } from './address-results';
import { AddressShortcuts } from './address-shortcuts';
import { RouteFields } from './route-fields';

export function AddressSearchScreen({
  navigation,
  route: { params },
}: RideScreenProps<'AddressSearch'>): ReactNode {
  const { t } = useTranslation();
  const { routeDraftStore, preferencesStore } = useRiderServices();
  const route = useRouteDraft();
  const ownPosition = useOwnPosition();
  const approximatePosition = useApproximatePosition();
  const [activeKind, setActiveKind] = useState(params.kind);
  const [queryText, setQueryText] = useState('');
  const otherKind = activeKind === 'pickup' ? 'drop' : 'pickup';
  const query = parseGeocodeQuery(queryText);
  const origin = route.pickup?.point ?? route.drop?.point ?? approximatePosition;

  function activateField(kind: RoutePointKind): void {
    if (kind === activeKind) return;
    setActiveKind(kind);
    setQueryText('');
  }

  function selectPoint(point: DraftPoint): void {
    routeDraftStore.setState({ [activeKind]: point });
    if (route[otherKind]) navigation.popTo('Booking');
    else activateField(otherKind);
  }

  function selectResult(address: Address): void {
    if (activeKind === 'drop') addRecentDestination(preferencesStore, address);
    selectPoint(address);
  }

  function openPinScreen(startPoint?: Address): void {
    Keyboard.dismiss();
    navigation.navigate('Pin', { kind: activeKind, startPoint });
  }

  function swapPoints(): void {
    routeDraftStore.setState(({ pickup, drop }) => ({ pickup: drop, drop: pickup }));
    setActiveKind(otherKind);
  }

  const doneButton = route.pickup && route.drop && queryText === '' && (
    <Button
      variant="text"
      size="compact"
      label={t('common.done')}
      onPress={() => navigation.popTo('Booking')}
    />
  );

  return (
    <AppScreen title={t('rider.addressSearch.title')} headerRight={doneButton} scrollable={false}>
      <View className="gap-1 px-6 pb-1 pt-1">
        <RouteFields
          route={route}
          activeKind={activeKind}
          queryText={queryText}
          onActivate={activateField}
          onChangeQueryText={setQueryText}
          onSwap={swapPoints}
        />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip icon="map-outline" label={t('rider.addressSearch.chooseOnMap')} onPress={openPinScreen} />
          {activeKind === 'pickup' && queryText === '' && ownPosition && (
            <Chip icon="locate" label={t('rider.myLocation')} onPress={() => selectPoint('own_location')} />
          )}
        </View>
      </View>
      <Divider />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-3 px-6 py-3"
      >
        {!query.success && query.reason === 'too_long' && (
          <FieldError message={t('errors.input.address.too_long')} />
        )}
        {query.success ? (
          <AddressResults
            query={query.value}
            origin={origin}
            onSelect={selectResult}
            onShowOnMap={openPinScreen}
          />
        ) : (
          <AddressShortcuts onSelect={selectPoint} />
        )}
      </ScrollView>
    </AppScreen>
  );
}
