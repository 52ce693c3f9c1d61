import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './use-announcement';

// A notice has only the width between two map buttons, and does not scroll.
const MAX_FONT_SCALE = 1.4;

interface MapNoticeProps {
  message: string;
  detail?: string;
  tone: Tone;
  icon: IconName;
}

/** A few words of status that float over a map, as tall as the buttons beside them. */
export function MapNotice({ message, detail, tone, icon }: MapNoticeProps): ReactNode {
  const { color, className } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl px-3.5 py-1 ${className}`}
      style={FLOATING_SHADOW}
    >
      <Icon name={icon} size={18} color={color} />
      <View className="shrink">
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
