import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '@/theme';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface ButtonAppearance {
  className: string;
  color: ColorToken;
}

const OUTLINE_CLASS_NAME = 'border border-disabled bg-surface';
const DISABLED_FILLED: ButtonAppearance = { className: 'bg-disabled', color: 'onDisabled' };
const DISABLED_OUTLINE: ButtonAppearance = {
  className: 'border border-border opacity-60',
  color: 'textMuted',
};
const DISABLED_TEXT: ButtonAppearance = { className: '', color: 'textMuted' };

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary', disabled: DISABLED_FILLED },
  danger: { className: 'bg-error', color: 'onPrimary', disabled: DISABLED_FILLED },
  outline: { className: OUTLINE_CLASS_NAME, color: 'text', disabled: DISABLED_OUTLINE },
  text: { className: '', color: 'primary', disabled: DISABLED_TEXT },
  dangerText: { className: '', color: 'error', disabled: DISABLED_TEXT },
} satisfies Record<string, ButtonAppearance & { disabled: ButtonAppearance }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const appearance = disabled ? VARIANTS[variant].disabled : VARIANTS[variant];
  const sizeClassName = size === 'regular' ? 'min-h-14 px-4' : 'min-h-12 px-3';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`min-w-12 flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${sizeClassName} ${appearance.className} ${className}`}
    >
      {loading && <Spinner color={appearance.color} />}
      {!loading && icon && <Icon name={icon} size={20} color={appearance.color} />}
      <Text
        variant={size === 'regular' ? 'subtitle' : 'bodyStrong'}
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
