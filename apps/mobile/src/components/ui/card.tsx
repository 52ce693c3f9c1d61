import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const VARIANT_CLASS_NAMES = {
  outlined: 'border border-border bg-surface',
  muted: 'bg-surface-muted',
};

type CardProps = {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  className?: string;
  children: ReactNode;
} & ({ onPress: () => void; accessibilityLabel: string } | { onPress?: never; accessibilityLabel?: never });

export function Card({
  variant = 'outlined',
  className = '',
  onPress,
  accessibilityLabel,
  children,
}: CardProps): ReactNode {
  const cardClassName = `gap-3 rounded-card p-4 ${VARIANT_CLASS_NAMES[variant]} ${className}`;
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px self-stretch bg-border" />;
}
