import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ColorToken, useThemeColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
