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

export function SuccessDisc(): ReactNode {
  return (
    <View className="h-20 w-20 items-center justify-center self-center rounded-full bg-success-surface">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-success">
        <Icon name="checkmark-sharp" size={34} color="onPrimary" />
      </View>
    </View>
  );
}
