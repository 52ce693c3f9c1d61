import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactNode {
  const { color, className: toneClassName } = TONES[tone];
  return (
    <View className={`max-w-full shrink flex-row ${className}`}>
      <View className={`shrink flex-row items-center gap-1 rounded-control px-2.5 py-1 ${toneClassName}`}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
