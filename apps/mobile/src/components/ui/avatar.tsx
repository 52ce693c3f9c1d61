import { getNameInitial } from '@tipahiya/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  accessibilityLabel: string;
}

/** The initial lies under the photo, so it shows while the photo loads and when loading fails. */
export function Avatar({ name, photoUrl, size = 56, accessibilityLabel }: AvatarProps): ReactNode {
  const initial = getNameInitial(name);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="items-center justify-center overflow-hidden rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      {initial ? (
        <Text
          variant="title"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onAccent" />
      )}
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
