import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps extends ButtonAction {
  icon?: IconName;
  /** When set, the chip is one option of a radio group. */
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A 40 dp pill in a 48 dp target, so wrapped rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  icon,
  selected,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-w-12 max-w-full py-1 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5 py-1.5 ${selected ? 'border-primary bg-primary' : 'border-border bg-surface-muted'}`}
      >
        {icon && <Icon name={icon} size={16} color={selected ? 'onPrimary' : 'primary'} />}
        <Text variant="bodyStrong" color={selected ? 'onPrimary' : 'text'} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
