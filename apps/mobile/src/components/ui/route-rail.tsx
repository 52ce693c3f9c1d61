import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FirstLineSlot } from './first-line-slot';
import { Text } from './text';

export type RoutePointKind = 'pickup' | 'drop';

interface RouteStop {
  /** "Pickup" or "Drop", in the user's language. */
  label: string;
  text: string;
  note?: string;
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

function RouteRailRow({ kind, stop: { label, text, note }, compact }: RouteRailRowProps): ReactNode {
  return (
    <View accessible aria-label={[label, text, note].filter(Boolean).join(', ')} className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-1.5 w-0.5 ${kind === 'drop' ? 'bg-disabled' : ''}`} />
        <FirstLineSlot variant={compact ? 'body' : 'caption'}>
          <RoutePointSymbol kind={kind} />
        </FirstLineSlot>
        {kind === 'pickup' && <View className="w-0.5 flex-1 bg-disabled" />}
      </View>
      <View className="flex-1 py-1.5">
        {!compact && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <Text variant={compact ? 'body' : 'bodyStrong'} numberOfLines={compact ? 1 : undefined}>
          {text}
        </Text>
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
