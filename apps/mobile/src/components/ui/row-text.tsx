import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/theme';
import { Text, type TextVariant } from './text';

export interface RowTextProps {
  title: string;
  subtitle?: string;
}

export function formatRowLabel({ title, subtitle }: RowTextProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

interface RowTextStyleProps {
  color?: ColorToken;
  titleVariant?: TextVariant;
}

export function RowText({
  title,
  subtitle,
  color,
  titleVariant = 'bodyStrong',
}: RowTextProps & RowTextStyleProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant={titleVariant} color={color}>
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
