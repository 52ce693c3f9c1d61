import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { Icon } from './icon';
import { formatRowLabel, RowText, type RowTextProps } from './row-text';

// Above this font scale the text needs the picture's width, or its words would break.
const MAX_FONT_SCALE_WITH_LEADING = 1.5;

interface RadioRowProps extends RowTextProps {
  selected: boolean;
  onPress: () => void;
  /** A decorative picture. */
  leading?: ReactNode;
  /** Replaces the radio mark. Repeat its text in `accessibilityLabel`. */
  trailing?: ReactNode;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function RadioRow({
  title,
  subtitle,
  selected,
  onPress,
  leading,
  trailing,
  disabled = false,
  accessibilityLabel = formatRowLabel({ title, subtitle }),
  className = '',
}: RadioRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const stateClassName = selected ? 'border-primary bg-primary-surface' : 'border-border bg-surface';
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border-[1.5px] px-3.5 py-2 active:opacity-70 ${stateClassName} ${disabled ? 'opacity-60' : ''} ${className}`}
    >
      {fontScale <= MAX_FONT_SCALE_WITH_LEADING && leading}
      <RowText title={title} subtitle={subtitle} />
      {trailing ?? (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'primary' : 'textMuted'}
        />
      )}
    </Pressable>
  );
}
