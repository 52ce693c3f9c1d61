import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, useHasLargeText } from '@/components/ui';

export interface Stat {
  label: string;
  value: string;
}

/** Large figures side by side, each over its label. With large text they wrap to a second row. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View className={`shrink grow flex-row gap-x-4 gap-y-2 ${hasLargeText ? 'flex-wrap' : ''}`}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          className={`max-w-full grow ${index === stats.length - 1 ? 'shrink' : ''}`}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
