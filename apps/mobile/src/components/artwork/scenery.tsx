import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useArtworkColors } from './artwork-colors';

// Each shape has its origin where it meets the ground.
interface ShapeProps {
  transform: string;
}

export function CloudShape({ transform }: ShapeProps): ReactNode {
  const colors = useArtworkColors();
  return (
    <Path
      transform={transform}
      d="M-14 0a5.5 5.5 0 0 1 0-11 10 10 0 0 1 19-2 6.8 6.8 0 0 1 8 4 4.5 4.5 0 0 1 1 9z"
      fill={colors.cloud}
    />
  );
}

export function PalmShape({ transform }: ShapeProps): ReactNode {
  const colors = useArtworkColors();
  return (
    <G transform={transform}>
      <Path d="M-2.5 0Q2-35-5-66h3Q6-35 2.5 0z" fill={colors.navyHighlight} />
      <Path
        d="M-4-66q-14-10-28 3 14-3 28-3-17 0-21 17 10-11 21-17-5-17-21-15 12 5 21 15 1-17 17-19-10 8-17 19 16-12 29 0-14-2-29 0 17 0 22 16-10-10-22-16z"
        fill={colors.foliage}
        stroke={colors.foliage}
        strokeWidth={2}
      />
    </G>
  );
}

export function PinShape({
  transform,
  color,
  children,
}: ShapeProps & { color: string; children?: ReactNode }): ReactNode {
  const colors = useArtworkColors();
  return (
    <G transform={transform}>
      <Path d="M0 0C-5-7-13-13-13-22a13 13 0 0 1 26 0C13-13 5-7 0 0z" fill={color} />
      {children ?? <Circle cy={-22} r={5} fill={colors.white} />}
    </G>
  );
}

/** Flats, a temple tower and a domed hall, 320 wide. */
export function SkylineShape({ transform }: ShapeProps): ReactNode {
  const colors = useArtworkColors();
  return (
    <G transform={transform}>
      <Path
        d="M0 0v-52h20v-22h26V0zM84 0v-104h14v-8h12v8h10V0zM126 0v-78h34v-14h28V0zM284 0v-84h24v30h12V0z"
        fill={colors.sceneryDistant}
      />
      <Path
        d="M22 0v-40h4l2-15h4l2-15h4l2-14h3l1-9q-3-4-1-8l4 3h14l4-3q2 4-1 8l1 9h3l2 14h4l2 15h4l2 15h4V0zM186 0v-58a8 9 0 0 1 16 0v8h12v-14h4c-6-15 6-24 16-29v-8h2v8c10 5 22 14 16 29h4v14h12v-8a8 9 0 0 1 16 0V0z"
        fill={colors.scenery}
      />
      <Path
        d="M33-40h42M38-55h32M43-70h22M48-84h12M221-63h28M92-94h4m12 0h4M92-82h4m12 0h4M168-82h3m7 0h3M292-74h8M292-63h8"
        stroke={colors.primarySurface}
        strokeWidth={2.5}
      />
      <Path
        d="M226 0v-26a9 11 0 0 1 18 0V0zM200 0v-22a6 8 0 0 1 12 0V0zM258 0v-22a6 8 0 0 1 12 0V0z"
        fill={colors.sceneryDistant}
      />
    </G>
  );
}

/** A woman in a kurta who faces left with one arm raised. */
export function RiderShape({ transform }: ShapeProps): ReactNode {
  const colors = useArtworkColors();
  return (
    <G transform={transform}>
      <Path d="M-3.5-26l-1 23M4-26l2 23" stroke={colors.navy} strokeWidth={5} />
      <Path d="M-9-1h6M2-1h6" stroke={colors.black} strokeWidth={2.8} />
      <Path d="M-6-54l-11-5-7-11M7-53l4 12-1 9M0-62v6" stroke={colors.skin} strokeWidth={4} />
      <Path
        d="M-3-58q3 3 6 0 6 .5 7.3 6l1.5 5-4.8 1.5L11-21q-11 3.5-21 0l3.5-21-.5-9-7.5-3.5 2.3-5.5z"
        fill={colors.drop}
      />
      <Path d="M5-57Q2-46-6-41M5.5-57q9 7 11.5 20" stroke={colors.accent} strokeWidth={3.4} />
      <Circle cx={-0.5} cy={-66} r={6} fill={colors.skin} />
      <Path
        d="M-6.7-67.5c0-8 13-8.5 13.2 0a3.8 3.8 0 1 1-2.3 6C1-62.5.5-65 0-69q-3 2-6.7 1.5z"
        fill={colors.tyre}
      />
    </G>
  );
}
