import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ArtworkCanvas } from './artwork-canvas';
import { useArtworkColors } from './artwork-colors';
import { CloudShape, PalmShape, PinShape, RiderShape, SkylineShape } from './scenery';
import { AutoSideShape } from './vehicle-side-view';

export function WelcomeIllustration(): ReactNode {
  const colors = useArtworkColors();
  return (
    <ArtworkCanvas width="100%" viewBoxWidth={320} viewBoxHeight={164}>
      <Rect width={320} height={164} rx={20} fill={colors.primarySurface} />
      <G transform="translate(0 -10)">
        <Circle cx={152} cy={35} r={15} fill={colors.yellowHighlight} />
        <CloudShape transform="translate(40 39) scale(0.9)" />
        <CloudShape transform="translate(174 48)" />
        <SkylineShape transform="translate(0 146)" />
        <PalmShape transform="translate(292 146) scale(0.95 1.1)" />
        <Path d="M0 146h320v8a20 20 0 0 1-20 20H20a20 20 0 0 1-20-20z" fill={colors.road} />
        <Path d="M22 169h280" stroke={colors.cloud} strokeWidth={2} strokeDasharray="16 16" />
        <Ellipse cx={128} cy={162} rx={70} ry={4} fill={colors.shadow} />
        <Path d="M28 116h26M38 127h16M22 138h30" stroke={colors.navyHighlight} strokeWidth={2.5} />
        <G transform="translate(50 66) scale(1.28)">
          <AutoSideShape />
        </G>
        <Ellipse cx={250} cy={155} rx={15} ry={2.5} fill={colors.shadow} />
        <RiderShape transform="translate(250 154) scale(1.02)" />
        <PinShape transform="translate(251 68) scale(0.95)" color={colors.pickup} />
      </G>
    </ArtworkCanvas>
  );
}
