import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export interface Stat {
  label: string;
  value: string;
}

/** Large figures side by side, each under its label. Long labels wrap to a second row. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="shrink grow flex-row flex-wrap gap-x-4 gap-y-2">
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} className="max-w-full grow">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </View>
  );
}
