import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ArtworkCanvas } from './artwork-canvas';
import { useArtworkColors } from './artwork-colors';
import { CloudShape, PalmShape, PinShape, RiderShape, SkylineShape } from './scenery';
import { AutoSideShape } from './vehicle-side-view';

const SCENES = {
  favourites: FavouritesScene,
  history: HistoryScene,
  noDriver: NoDriverScene,
  waiting: WaitingScene,
  error: ErrorScene,
};

export type IllustrationName = keyof typeof SCENES;

/** Each scene stands on the ground at y = 138, in front of a shared backdrop. */
export function Illustration({ name, width = 220 }: { name: IllustrationName; width?: number }): ReactNode {
  const colors = useArtworkColors();
  const Scene = SCENES[name];
  return (
    <ArtworkCanvas width={width} viewBoxWidth={220} viewBoxHeight={144}>
      <Path d="M24 138a94 94 0 1 1 172 0z" fill={colors.primarySurface} />
      <CloudShape transform="translate(62 50) scale(0.8)" />
      <Path d="M14 138h192M3 138h4M213 138h4" stroke={colors.scenery} strokeWidth={3} />
      <Scene />
    </ArtworkCanvas>
  );
}

function FavouritesScene(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      <PalmShape transform="translate(46 137) scale(0.75)" />
      <Rect transform="translate(56 92)" width={58} height={45} fill={colors.paper} />
      <Path d="M51 93l13-20h42l13 20z" fill={colors.accent} stroke={colors.accent} strokeWidth={3} />
      <Path d="M66 137v-23a8 8 0 0 1 16 0v23z" fill={colors.navy} />
      <Path d="M91 107h14v14H91zM98 107v14" fill={colors.glass} stroke={colors.navy} strokeWidth={1.6} />
      <Ellipse cx={152} cy={137} rx={16} ry={3.5} fill={colors.shadow} />
      <PinShape transform="translate(152 134) scale(2.3)" color={colors.navy}>
        <Path
          d="M0-29l2.1 4.5 4.9.6-3.6 3.4.9 4.9L0-18l-4.3 2.4.9-4.9L-7-23.9l4.9-.6z"
          fill={colors.accent}
          stroke={colors.accent}
        />
      </PinShape>
      <Path d="M122 40v10m-5-5h10M146 30v6m-3-3h6" stroke={colors.accent} strokeWidth={2.4} />
    </G>
  );
}

function HistoryScene(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      <Path
        d="M72 38q0-8 8-8h62q8 0 8 8v92l-9.75-6-9.75 6-9.75-6-9.75 6-9.75-6-9.75 6-9.75-6L72 130z"
        fill={colors.paper}
        stroke={colors.scenery}
        strokeWidth={2}
      />
      <Circle cx={89} cy={51} r={5} fill={colors.pickup} />
      <Rect transform="translate(84 75)" width={10} height={10} rx={2} fill={colors.drop} />
      <Path d="M89 61v9M84 97h54" stroke={colors.cabShade} strokeWidth={2} strokeDasharray="2 5" />
      <Path d="M103 51h33M103 80h24M86 110h18" stroke={colors.cabShade} strokeWidth={5} />
      <Circle cx={153} cy={111} r={23} fill={colors.accent} stroke={colors.navy} strokeWidth={5} />
      <Path d="M153 98v13l9 6" stroke={colors.tyre} strokeWidth={3.6} />
    </G>
  );
}

function NoDriverScene(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      <SkylineShape transform="translate(30 137) scale(0.5)" />
      <RiderShape transform="translate(156 137) scale(1.15)" />
      <Path d="M72 99l-18 22" stroke={colors.navy} strokeWidth={9} />
      <Circle cx={91} cy={76} r={28} fill={colors.paper} stroke={colors.navy} strokeWidth={6} />
      <Path
        d="M82.5 69c0-11 17-11 17-.5 0 6.5-8.5 6-8.5 13M91 90v.1"
        stroke={colors.yellowShade}
        strokeWidth={5}
      />
    </G>
  );
}

function WaitingScene(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      <SkylineShape transform="translate(30 137) scale(0.5)" />
      <PalmShape transform="translate(182 137) scale(0.75)" />
      <G transform="translate(42 54.5) scale(1.1)">
        <AutoSideShape />
      </G>
      <Path
        d="M110 52v.1M101 44a13 13 0 0 1 18 0M93 35.5a25 25 0 0 1 34 0"
        stroke={colors.pickup}
        strokeWidth={4.5}
      />
    </G>
  );
}

function ErrorScene(): ReactNode {
  const colors = useArtworkColors();
  return (
    <G>
      {/* Road barrier */}
      <Path d="M62 72v64m-8 0h16M126 64v72m-8 0h16M62 116h64" stroke={colors.navy} strokeWidth={5} />
      <Rect transform="translate(46 76)" width={96} height={26} rx={5} fill={colors.accent} />
      <Path
        d="M54 102l14-26h13l-14 26zM81 102l14-26h13l-14 26zM108 102l14-26h13l-14 26z"
        fill={colors.navy}
      />
      <Circle cx={126} cy={59} r={8} fill={colors.drop} />
      <Path d="M126 44v-6M138 49l4-4M114 49l-4-4" stroke={colors.drop} strokeWidth={2.6} />
      {/* Traffic cone */}
      <Path d="M153 135l11-39h5l11 39z" fill={colors.star} stroke={colors.star} strokeWidth={2} />
      <Path d="M159 110h15l3 11h-21z" fill={colors.white} />
      <Path d="M149 136h35" stroke={colors.navy} strokeWidth={5} />
    </G>
  );
}
