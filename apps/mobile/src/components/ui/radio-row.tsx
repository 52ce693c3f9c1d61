import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { formatRowLabel, RowText, type RowTextProps } from './row-text';
import { useHasLargeText } from './use-has-large-text';

interface RadioRowProps extends RowTextProps {
  selected: boolean;
  onPress: () => void;
  /** A decorative picture. */
  leading?: ReactNode;
  /** Replaces the text and the radio mark. Repeat its text in `accessibilityLabel`. */
  children?: ReactNode;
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
  children,
  disabled = false,
  accessibilityLabel = formatRowLabel({ title, subtitle }),
  className = '',
}: RadioRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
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
      {!hasLargeText && leading}
      {children ?? (
        <>
          <RowText title={title} subtitle={subtitle} />
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            color={selected ? 'primary' : 'textMuted'}
          />
        </>
      )}
    </Pressable>
  );
}
