import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemeColors } from '@/theme';

const PULSE_DURATION_MS = 2700;
const RING_PHASES = [0, 1 / 3, 2 / 3];

/** Expanding rings. Under reduced motion Reanimated skips the animation, which leaves them static. */
export function PulseRings({ size = 220 }: { size?: number }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [progress]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {RING_PHASES.map((phase) => (
        <PulseRing key={phase} phase={phase} progress={progress} size={size} />
      ))}
    </View>
  );
}

interface PulseRingProps {
  phase: number;
  progress: SharedValue<number>;
  size: number;
}

function PulseRing({ phase, progress, size }: PulseRingProps): ReactNode {
  const colors = useThemeColors();
  const animatedStyle = useAnimatedStyle(() => {
    const scale = (progress.get() + phase) % 1;
    return { opacity: 0.4 * (1 - scale), transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: size / 2, backgroundColor: colors.pickup },
        animatedStyle,
      ]}
    />
  );
}
