import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { RowText, type RowTextProps } from './row-text';
import { Spinner } from './spinner';

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
  /** For the main action of a screen. */
  emphasized?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

/** The whole row is the switch. Its track is larger than Android's, to be read from a handlebar. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  icon,
  emphasized = false,
  loading = false,
  disabled = false,
}: SwitchRowProps): ReactNode {
  const trackClassName = value ? 'items-end bg-success' : 'items-start bg-text-muted';
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onValueChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      {icon && <IconDisc icon={icon} />}
      <RowText title={title} subtitle={subtitle} titleVariant={emphasized ? 'subtitle' : 'bodyStrong'} />
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${trackClassName} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          {loading && <Spinner />}
          {!loading && value && <Icon name="checkmark" size={16} color="success" />}
        </View>
      </View>
    </Pressable>
  );
}
