import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { type Tone, TONES } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'info', size = 40 }: IconDiscProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={TONES[tone].color} />
    </View>
  );
}

export function SuccessDisc({ size }: { size: number }): ReactNode {
  return (
    <View
      className="rounded-full bg-success-surface"
      style={{ width: size, height: size, padding: size * 0.15 }}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-success">
        <Icon name="checkmark-sharp" size={Math.round(size * 0.42)} color="onPrimary" />
      </View>
    </View>
  );
}
