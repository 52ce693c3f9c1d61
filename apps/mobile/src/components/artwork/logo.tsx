import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '@/theme';
import { ArtworkCanvas } from './artwork-canvas';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from './logo-path';

export function Logo({ size = 48 }: { size?: number }): ReactNode {
  const { primary, accent } = THEME_COLORS.light;
  return (
    <ArtworkCanvas width={size} viewBoxWidth={LOGO_VIEW_BOX_SIZE} viewBoxHeight={LOGO_VIEW_BOX_SIZE}>
      <Rect width={LOGO_VIEW_BOX_SIZE} height={LOGO_VIEW_BOX_SIZE} rx={24} fill={accent} />
      <Path d={LOGO_PATH} fill={primary} fillRule="evenodd" transform="translate(11.5 12) scale(0.74)" />
    </ArtworkCanvas>
  );
}
