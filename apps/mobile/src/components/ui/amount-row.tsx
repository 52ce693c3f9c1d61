import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface AmountRowProps {
  label: string;
  value: string;
  detail?: string;
  /** For the total. */
  emphasized?: boolean;
}

export function AmountRow({ label, value, detail, emphasized = false }: AmountRowProps): ReactNode {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Text variant={emphasized ? 'subtitle' : 'body'} className="grow-[100] basis-1/2">
          {label}
        </Text>
        <Text variant={emphasized ? 'title' : 'bodyStrong'} className="max-w-full grow text-right">
          {value}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
