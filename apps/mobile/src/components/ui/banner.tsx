import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ButtonAction } from './button';
import { FirstLineSlot } from './first-line-slot';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  /** Every tone but `neutral`, which is for standing notes, is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const { color, className } = TONES[tone];
  const messageVariant = title || tone === 'neutral' ? 'caption' : 'body';
  useAnnouncement(tone === 'neutral' ? null : (title ?? message));
  return (
    <View className={`flex-row gap-2.5 rounded-control px-3.5 ${className}`}>
      <View className="pt-[13px]">
        <FirstLineSlot variant={title ? 'body' : messageVariant}>
          <Icon name={icon} size={20} color={color} />
        </FirstLineSlot>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View accessible role={tone === 'error' ? 'alert' : undefined} className="max-w-full py-[13px]">
          {title ? (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant={messageVariant} color={color}>
            {message}
          </Text>
        </View>
        {action && (
          // The negative margin overlaps the message's padding when the action wraps under it.
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            className="-mt-4 min-h-12 min-w-12 max-w-full justify-center self-end py-[13px] active:opacity-60"
          >
            <Text variant="bodyStrong" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
