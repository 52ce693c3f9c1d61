import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

export type RoutePointKind = 'pickup' | 'drop';

interface RouteStop {
  /** "Pickup" or "Drop", in the user's language. */
  label: string;
  text: string;
  note?: string;
  onPress?: () => void;
}

interface RouteRailProps extends Record<RoutePointKind, RouteStop> {
  /** One line a stop, with the labels left to screen readers. */
  compact?: boolean;
}

export function RouteRail({ pickup, drop, compact = false }: RouteRailProps): ReactNode {
  return (
    <View>
      <RouteRailRow kind="pickup" stop={pickup} compact={compact} />
      <RouteRailRow kind="drop" stop={drop} compact={compact} />
    </View>
  );
}

export function RoutePointSymbol({ kind }: { kind: RoutePointKind }): ReactNode {
  return (
    <View className={`h-3 w-3 ${kind === 'pickup' ? 'rounded-full bg-pickup' : 'rounded-sm bg-drop'}`} />
  );
}

interface RouteRailRowProps {
  kind: RoutePointKind;
  stop: RouteStop;
  compact: boolean;
}

function RouteRailRow({ kind, stop, compact }: RouteRailRowProps): ReactNode {
  const { label, text, note, onPress } = stop;
  const accessibilityLabel = [label, text, note].filter(Boolean).join(', ');
  const content = (
    <>
      <View className="items-center gap-1">
        <View className={`w-0.5 flex-1 ${kind === 'drop' ? 'bg-disabled' : ''}`} />
        <RoutePointSymbol kind={kind} />
        <View className={`w-0.5 flex-1 ${kind === 'pickup' ? 'bg-disabled' : ''}`} />
      </View>
      <View className="flex-1 justify-center py-1.5">
        {!compact && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={compact ? 1 : undefined}>
          {text}
        </Text>
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-12 flex-row gap-3 active:opacity-60"
    >
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={accessibilityLabel} className="flex-row gap-3">
      {content}
    </View>
  );
}
