import type { Coordinates } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapScreen } from '@/components/map-screen';
import { Button, Divider, ListRow, RoutePointSymbol, Text } from '@/components/ui';
import {
  useApproximatePosition,
  useLabelledPoint,
  useOwnPosition,
  useRouteDraft,
} from '@/hooks/use-route-draft';
import { useRiderServices } from '@/hooks/use-services';
import type { RideParamList, RideScreenProps } from '@/navigation/rider-routes';
import { moveRoutePoint, type RoutePoint } from '@/stores/route-draft-store';
import { DiscardGuard } from '../discard-guard';
import { NoteDialog } from './note-dialog';

/** Returns null when nothing hints at where the rider is. */
function useInitialPoint({ kind, startPoint }: RideParamList['Pin']): RoutePoint | null {
  const route = useRouteDraft();
  const approximatePosition = useApproximatePosition();
  const nearbyPoint = route.pickup?.point ?? route.drop?.point ?? approximatePosition;
  const [initialPoint] = useState(
    startPoint ?? route[kind]?.point ?? (nearbyPoint && { lat: nearbyPoint.lat, lng: nearbyPoint.lng }),
  );
  return initialPoint;
}

/** Sets a point by moving the map under a fixed pin. */
export function PinScreen({ navigation, route: { params } }: RideScreenProps<'Pin'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = params;
  const { routeDraftStore } = useRiderServices();
  const ownPosition = useOwnPosition();
  const initialPoint = useInitialPoint(params);
  const [focusPoint, setFocusPoint] = useState(initialPoint);
  const [point, setPoint] = useState(initialPoint);
  const [isMoving, setIsMoving] = useState(false);
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const [isNoteDialogOpen, setIsNoteDialogOpen] = useState(false);
  const addressText = useLabelledPoint(point)?.displayText ?? t(`rider.points.set.${kind}`);
  const note = typedNote ?? point?.note ?? '';

  function handleMoveEnd(center: Coordinates): void {
    setPoint(moveRoutePoint(initialPoint, center));
    setIsMoving(false);
  }

  function confirmPoint(): void {
    routeDraftStore.setState({ [kind]: { ...point, note: note || undefined } });
    navigation.popTo('Booking');
  }

  return (
    <MapScreen
      map={{
        accessibilityLabel: t('rider.map'),
        focusPoints: focusPoint ? [focusPoint] : [],
        ownLocation: ownPosition,
        centerPin: { kind, onMoveStart: () => setIsMoving(true), onMoveEnd: handleMoveEnd },
      }}
      onBack={() => navigation.goBack()}
      locate={
        ownPosition ? { label: t('rider.myLocation'), onPress: () => setFocusPoint(ownPosition) } : undefined
      }
      footer={
        <Button
          label={t(`rider.pin.confirm.${kind}`)}
          disabled={point === null || isMoving}
          onPress={confirmPoint}
        />
      }
    >
      <View className="-mb-2">
        <Text variant="caption" color="textMuted">
          {t('rider.pin.hint')}
        </Text>
        <View className="min-h-16 flex-row items-center gap-3">
          <RoutePointSymbol kind={kind} />
          <Text
            variant="subtitle"
            color={isMoving ? 'textMuted' : 'text'}
            numberOfLines={2}
            className="flex-1"
          >
            {addressText}
          </Text>
        </View>
        <Divider />
        <ListRow
          showChevron
          icon={note ? 'create-outline' : 'add'}
          title={note || t('rider.pin.addNote')}
          onPress={() => setIsNoteDialogOpen(true)}
        />
      </View>
      {isNoteDialogOpen && (
        <NoteDialog note={note} onSave={setTypedNote} onClose={() => setIsNoteDialogOpen(false)} />
      )}
      <DiscardGuard hasUnsavedText={Boolean(typedNote)} />
    </MapScreen>
  );
}
