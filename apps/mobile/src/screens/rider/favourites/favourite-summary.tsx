import type { Address } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TripRoute } from '@/components/trip';
import { Text } from '@/components/ui';

/** A favourite without its label. */
export type FavouriteContent = Address | { pickup: Address; drop: Address };

export function FavouriteSummary({ content }: { content: FavouriteContent }): ReactNode {
  if ('pickup' in content) return <TripRoute compact route={content} />;
  return (
    <View className="py-1.5">
      <Text numberOfLines={2}>{content.text}</Text>
      {content.note ? (
        <Text variant="caption" color="textMuted">
          {content.note}
        </Text>
      ) : null}
    </View>
  );
}
