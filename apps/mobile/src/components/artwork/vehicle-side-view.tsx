import type { Mode } from '@tipahiya/shared';
import type { ComponentType, ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ArtworkCanvas } from './artwork-canvas';
import { useArtworkColors } from './artwork-colors';

const SIDE_SHAPES: Record<Mode, ComponentType> = {
  auto: AutoSideShape,
  taxi: TaxiSideShape,
  ac_cab: CabSideShape,
};

/** Each shape faces right in a 120 x 80 box, with the ground at y = 75. */
export function VehicleSideView({ mode, width = 72 }: { mode: Mode; width?: number }): ReactNode {
  const colors = useArtworkColors();
  const SideShape = SIDE_SHAPES[mode];
  return (
    <ArtworkCanvas width={width} viewBoxWidth={120} viewBoxHeight={80}>
      <Ellipse cx={60} cy={75} rx={55} ry={3} fill={colors.shadow} />
      <SideShape />
    </ArtworkCanvas>
  );
}

function Wheel({ centerX }: { centerX: number }): ReactNode {
  const colors = useArtworkColors();
  return (
    <G transform={`translate(${centerX} 65.5)`}>
      <Circle r={9} fill={colors.tyre} stroke={colors.tyreOutline} />
      <Circle r={5} fill={colors.chrome} />
      <Circle r={1.8} fill={colors.black} />
    </G>
  );
}

export function AutoSideShape(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      {/* Seats, handlebar and centre pillar */}
      <Path d="M35.5 34l3 16H51M67.5 39v12H77M73 52v8" stroke={colors.black} strokeWidth={5} />
      <Path d="M92 46l-6-9h-5M63.5 17v26" stroke={colors.black} strokeWidth={2.4} />
      {/* Windscreen and body */}
      <Path d="M86 17h6.3l8.2 21.5h-9z" fill={colors.glass} stroke={colors.accent} strokeWidth={2.2} />
      <Path
        d="M11 42h23c4 0 6 2 7.5 5l3.5 9c1 2.5 2.5 3.5 5 3.5h11V42h5v17.5h16c4 0 6-2.5 6.5-6.5L90 38h11.5c3.5 4 4.5 9 3.5 15L90 66H14q-4 0-4-4z"
        fill={colors.accent}
      />
      <Path d="M10 62h84l-4 4H14q-4 0-4-4z" fill={colors.yellowShade} />
      <Path d="M10.8 46.5h30.4l1 2.5H10.7z" fill={colors.navy} />
      <Rect transform="translate(8.8 51)" width={3.6} height={7} rx={1.5} fill={colors.drop} />
      <Ellipse
        cx={104.3}
        cy={45}
        rx={2.6}
        ry={3.8}
        fill={colors.white}
        stroke={colors.navy}
        strokeWidth={1.2}
      />
      {/* Canopy */}
      <Path
        d="M11 42l1.5-18C13.3 13 20 8 31 8h49c8 0 12.5 2.5 14.8 7.5q.7 2-1.3 2H42c-5 0-7.5 2.5-7.5 7.5v17z"
        fill={colors.navy}
      />
      <Path d="M22 14.5q3.5-2.3 10-2.3h47" stroke={colors.navyHighlight} strokeWidth={1.6} />
      <Rect transform="translate(18 22)" width={11} height={12} rx={4} fill={colors.glass} />
      {/* Wheels, with the single front one under its own mudguard */}
      <Path d="M18.5 66a12.5 13 0 0 1 25 0z" fill={colors.navy} />
      <Wheel centerX={31} />
      <Wheel centerX={100} />
      <Path d="M96.5 56l3.5 9.5" stroke={colors.black} strokeWidth={2.4} />
      <Path d="M87.3 66c-.3-9 5.5-13.7 12.7-13.7 5.5 0 10 2.7 12 7.7-9-3.5-18-3.5-21 6z" fill={colors.navy} />
    </G>
  );
}

function TaxiSideShape(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      {/* Roof sign and cabin */}
      <Path d="M47 23l1.5-7h15l1.5 7z" fill={colors.black} stroke={colors.black} strokeWidth={1.5} />
      <Path d="M52 18.7h8" stroke={colors.accent} strokeWidth={2} />
      <Path d="M23 45l9-18c1.7-3.5 4.5-5 9-5h29c4 0 6.5 1.5 8.5 5L89 45z" fill={colors.accent} />
      <Path
        d="M32 41l5.5-11.5q1.2-2.5 4-2.5H53v14zM58 27h11.5q2.8 0 4.3 2.5L80.5 41H58z"
        fill={colors.glass}
        stroke={colors.black}
        strokeWidth={1.2}
      />
      {/* Body, chrome and lamps */}
      <Path d="M5 47q0-3.5 4-3.5h81l18 1.5q6.5.8 6.5 7v10q0 4-4.5 4H10q-4 0-4.3-4z" fill={colors.black} />
      <Path d="M10 52h99" stroke={colors.accent} strokeWidth={1.5} />
      <Path d="M36 47.7h4.5M59 47.7h4.5" stroke={colors.chrome} strokeWidth={1.5} />
      <Path d="M55.5 44.5V63" stroke={colors.tyre} />
      <Path d="M4 63h9M107 63h9.5" stroke={colors.cabShade} strokeWidth={3.6} />
      <Ellipse cx={113.5} cy={51} rx={2.3} ry={3.5} fill={colors.yellowHighlight} />
      <Rect transform="translate(4 46.5)" width={3.4} height={7} rx={1.5} fill={colors.drop} />
      <Path
        d="M16.5 66a11.5 11.5 0 0 1 23 0M80.5 66a11.5 11.5 0 0 1 23 0"
        fill={colors.tyre}
        stroke={colors.cabShade}
      />
      <Wheel centerX={28} />
      <Wheel centerX={92} />
    </G>
  );
}

function CabSideShape(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      {/* Body, windows and lamps */}
      <Path
        d="M4 49q0-6 5-6.5l10-1.3C28 32 36 26.5 49 26.5h11c11 0 19 6.5 29 15.5 12 1.3 21 3.5 25 7.5 2.5 2.5 2.5 7 2.5 11q0 5.5-5 5.5H10q-6 0-6-6z"
        fill={colors.cabBody}
        stroke={colors.cabShade}
        strokeWidth={1.4}
      />
      <Path d="M4.3 61h112q-.3 5-4.8 5H10q-5.2 0-5.7-5z" fill={colors.cabShade} />
      <Path d="M26.5 41.5C33 34.5 39 30.5 49 30.5h10c9 0 15 5 23.5 12.7z" fill={colors.navy} />
      <Path d="M65 33.5l-4 6.5M69 36l-2.5 4" stroke={colors.navyHighlight} strokeWidth={1.6} />
      <Path d="M53 30v13" stroke={colors.cabBody} strokeWidth={2.6} />
      <Path d="M53 45v15M33 47h5M57.5 47.5h5" stroke={colors.cabShade} strokeWidth={1.4} />
      <Path d="M104 48.5q7 .3 10.5 5.5-8 .5-10.5-5.5z" fill={colors.accent} stroke={colors.yellowShade} />
      <Path d="M4.3 46.5H13q-2 5-9 5z" fill={colors.drop} />
      <Path d="M16.5 66a11.5 12 0 0 1 23 0zM81.5 66a11.5 12 0 0 1 23 0z" fill={colors.cabShade} />
      <Wheel centerX={28} />
      <Wheel centerX={93} />
      {/* Snowflake badge */}
      <G transform="translate(101 22)">
        <Circle r={12} fill={colors.pickup} />
        {[0, 60, 120].map((angle) => (
          <Path
            key={angle}
            d="M0-8V8M-2.3-7 0-4.6 2.3-7M-2.3 7 0 4.6 2.3 7"
            stroke={colors.white}
            strokeWidth={1.3}
            transform={`rotate(${angle})`}
          />
        ))}
      </G>
    </G>
  );
}
