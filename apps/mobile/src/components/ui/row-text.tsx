import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/theme';
import { Text } from './text';

export interface RowTextProps {
  title: string;
  subtitle?: string;
}

export function formatRowLabel({ title, subtitle }: RowTextProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

export function RowText({ title, subtitle, color }: RowTextProps & { color?: ColorToken }): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="bodyStrong" color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
