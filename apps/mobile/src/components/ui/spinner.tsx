import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { type ColorToken, useThemeColors } from '@/theme';
import { Text } from './text';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactNode {
  const colors = useThemeColors();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-3 p-6"
    >
      <Spinner size="large" />
      <Text color="textMuted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
