import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColors } from '@/theme';
import { Text } from './text';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 25, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 10;

interface CountdownDiscProps {
  remainingSeconds: number;
  totalSeconds: number;
  accessibilityLabel: string;
}

export function CountdownDisc({
  remainingSeconds,
  totalSeconds,
  accessibilityLabel,
}: CountdownDiscProps): ReactNode {
  const colors = useThemeColors();
  const color = remainingSeconds <= URGENT_SECONDS ? 'error' : 'primary';
  const elapsedFraction = 1 - clamp(remainingSeconds / totalSeconds, 0, 1);
  return (
    <View
      accessible
      role="timer"
      aria-label={accessibilityLabel}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        </Svg>
      </View>
      <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
        {remainingSeconds}
      </Text>
    </View>
  );
}
