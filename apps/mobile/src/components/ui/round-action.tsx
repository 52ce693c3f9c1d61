import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ButtonAction } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';
import type { Tone } from './tones';

// Like a tab bar, the row is pinned, so a larger caption would take the room of the content.
const MAX_FONT_SCALE = 1.2;

interface RoundActionProps extends ButtonAction {
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A round icon over a caption. In a `flex-row flex-wrap` parent, long captions move to a second row. */
export function RoundAction({
  icon,
  label,
  onPress,
  tone,
  disabled = false,
  accessibilityLabel = label,
}: RoundActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-w-16 max-w-full grow items-center gap-1 p-1 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <IconDisc icon={icon} tone={tone} size={48} />
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
