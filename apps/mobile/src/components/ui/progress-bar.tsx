import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactNode {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
