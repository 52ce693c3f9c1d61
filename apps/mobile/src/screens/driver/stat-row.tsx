import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, useHasLargeText } from '@/components/ui';

export interface Stat {
  label: string;
  value: string;
}

/** Large figures side by side, each over its label. The last label wraps before the row does. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const lastClassName = useHasLargeText() ? '' : 'basis-16';

  return (
    <View className="shrink grow flex-row flex-wrap gap-x-4 gap-y-2">
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          className={`max-w-full grow ${index === stats.length - 1 ? lastClassName : ''}`}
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
