import type { Mode } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ArtworkCanvas } from './artwork-canvas';
import { useArtworkColors } from './artwork-colors';

const SIZE = 52;
const AUTO_OUTLINE = 'M0-18c5 0 8 2.5 9.3 7L12 0v14q0 4-4 4H-8q-4 0-4-4V0l2.7-11C-8-15.5-5-18 0-18z';
const CAR_OUTLINE = 'M0-21.5c7 0 10.3 2 10.3 8v29c0 4.5-3 6-10.3 6s-10.3-1.5-10.3-6v-29c0-6 3.3-8 10.3-8z';

interface VehicleTopViewProps {
  mode: Mode;
  /** Clockwise from north. */
  headingDegrees: number;
}

export function VehicleTopView({ mode, headingDegrees }: VehicleTopViewProps): ReactNode {
  return (
    <ArtworkCanvas width={SIZE} viewBoxWidth={SIZE} viewBoxHeight={SIZE}>
      <G transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(${headingDegrees})`}>
        {mode === 'auto' ? <AutoTopShape /> : <CarTopShape isTaxi={mode === 'taxi'} />}
      </G>
    </ArtworkCanvas>
  );
}

function AutoTopShape(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      <Path d={AUTO_OUTLINE} stroke={colors.shadow} strokeWidth={5} />
      <Rect transform="translate(-2.5 -22.5)" width={5} height={8} rx={2.5} fill={colors.navy} />
      <Path d="M-12.5-11.5l4 1.5M12.5-11.5l-4 1.5" stroke={colors.navy} strokeWidth={2} />
      <Path d={AUTO_OUTLINE} fill={colors.accent} stroke={colors.yellowShade} strokeWidth={0.8} />
      <Path d="M-6-12.5q6-3 12 0L7.5-7h-15z" fill={colors.glass} stroke={colors.navy} strokeWidth={0.8} />
      <Path d="M-7.5-8.5q7.5-2.5 15 0L9.8 1v11q0 3-3 3H-6.8q-3 0-3-3V1z" fill={colors.navy} />
      <Path d="M-6-2.5H6M-7 3.5H7M-7 9.5H7" stroke={colors.navyHighlight} strokeWidth={1.2} />
      <Path d="M-9 17.3h3M6 17.3h3" stroke={colors.drop} strokeWidth={1.6} />
    </G>
  );
}

function CarTopShape({ isTaxi }: { isTaxi: boolean }): ReactNode {
  const colors = useArtworkColors();
  const outlineColor = isTaxi ? colors.tyreOutline : colors.navy;
  return (
    <G>
      <Path d={CAR_OUTLINE} stroke={colors.shadow} strokeWidth={5} />
      <Path d="M-12.5-6l3-1M12.5-6l-3-1" stroke={outlineColor} strokeWidth={2} />
      <Path d={CAR_OUTLINE} fill={isTaxi ? colors.black : colors.cabBody} stroke={outlineColor} />
      <Path d="M-8.3-9.5q8.3-4.5 16.6 0L8 14q-8 3.5-16 0z" fill={isTaxi ? colors.glass : colors.navy} />
      <Path
        d="M-8.6-9l2.4 4.5q6.2-1.6 12.4 0L8.6-9 6.5-4v13l1.8 4.7L6 10H-6l-2.3 3.7L-6.5 9V-4z"
        fill={isTaxi ? colors.accent : colors.white}
        stroke={isTaxi ? colors.accent : colors.white}
      />
      {isTaxi && <Rect transform="translate(-4 0)" width={8} height={3.4} rx={1} fill={colors.tyre} />}
      <Path d="M-7.8-18l2.8-1.2M7.8-18 5-19.2" stroke={colors.accent} strokeWidth={1.8} />
      <Path d="M-8 19.3l3 .7M8 19.3l-3 .7" stroke={colors.drop} strokeWidth={1.6} />
    </G>
  );
}
