import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { type ColorToken, FLOATING_SHADOW } from '@/theme';
import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';

const VARIANTS = {
  plain: { className: 'h-12 w-12', color: 'textMuted' },
  header: { className: 'h-10 w-10 rounded-xl bg-surface-muted', color: 'text' },
  map: { className: 'h-12 w-12 rounded-full border border-border bg-surface', color: 'text' },
  primary: { className: 'h-12 w-12 rounded-full bg-primary', color: 'onPrimary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  disabled?: boolean;
}

/** An icon in a 48 dp target. Only screen readers get `label`. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  disabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`items-center justify-center ${VARIANTS[variant].className}`}
        style={variant === 'map' ? FLOATING_SHADOW : undefined}
      >
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}
