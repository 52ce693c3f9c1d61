import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '@/theme';
import { ArtworkCanvas } from './artwork-canvas';
import { createLogoTransform, LOGO_PATH } from './logo-path';

export function Logo({ size = 48 }: { size?: number }): ReactNode {
  const { primary, accent } = THEME_COLORS.light;
  return (
    <ArtworkCanvas width={size} viewBoxWidth={size} viewBoxHeight={size}>
      <Rect width={size} height={size} rx={size / 4} fill={accent} />
      <Path d={LOGO_PATH} fill={primary} fillRule="evenodd" transform={createLogoTransform(size, 0.72)} />
    </ArtworkCanvas>
  );
}
