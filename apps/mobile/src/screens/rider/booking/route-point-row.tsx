import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  IconButton,
  RoutePointSymbol,
  Text,
  useHasLargeText,
  type RoutePointKind,
} from '@/components/ui';
import type { LabelledPoint } from '@/hooks/use-route-draft';
import { useRiderServices } from '@/hooks/use-services';
import type { RideNavigation } from '@/navigation/rider-routes';

interface RoutePointRowProps {
  kind: RoutePointKind;
  point: LabelledPoint | null;
}

/** One end of the draft: its text opens the address search, and its button the pin screen. */
export function RoutePointRow({ kind, point }: RoutePointRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RideNavigation>();
  const { status } = useStore(useRiderServices().ownLocation.store);
  const placeholder = status === 'locating' ? t('rider.home.locating') : t(`rider.points.set.${kind}`);
  const text = point?.displayText ?? placeholder;
  const note = point?.address.note;
  const hasLargeText = useHasLargeText();
  const pinLabel = t(`rider.points.${point ? 'adjustLabel' : 'mapLabel'}.${kind}`);
  const openPinScreen = (): void => navigation.navigate('Pin', { kind });

  return (
    <View className="-mr-3 flex-row items-center">
      <Pressable
        role="button"
        aria-label={[t(`common.${kind}`), text, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('AddressSearch', { kind })}
        className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <RoutePointSymbol kind={kind} />
        <View className="flex-1">
          <Text variant="bodyStrong" color={point ? 'text' : 'primary'} numberOfLines={1}>
            {text}
          </Text>
          {note ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {note}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {hasLargeText ? (
        <IconButton icon="map-outline" color="primary" label={pinLabel} onPress={openPinScreen} />
      ) : (
        <Button
          variant="text"
          size="compact"
          className="max-w-[45%]"
          label={point ? t('rider.points.adjust') : t('rider.map')}
          accessibilityLabel={pinLabel}
          onPress={openPinScreen}
        />
      )}
    </View>
  );
}
