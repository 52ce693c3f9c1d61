const CANOPY =
  'M11.2 39l1.3-15C13.3 13 20 8 31 8h49c8 0 12.5 2.5 14.8 8q.7 2-1.3 2H42c-5 0-7.5 2.5-7.5 7.5V39z';
const REAR_WINDOW = 'M22 21h3a4 4 0 0 1 4 4v4a4 4 0 0 1-4 4h-3a4 4 0 0 1-4-4v-4a4 4 0 0 1 4-4z';
const BODY =
  'M11 42h23c4 0 6 2 7.5 5l3 7.5c1 2.5 2.5 3.5 5 3.5H59V21h4v27h8q3 0 3 3v7h5c6 0 8.5-6 9.5-14l-5-6H78v-3.5h7.2l4.5 5.5H96l-7.5-19h5l8 18q3.5 5 3.5 12 6 2 9 8l-3.5 2A11.7 11.7 0 0 0 88.3 66H43a12 12 0 0 0-24 0h-5q-4 0-4-4z';

function createWheelPath(centerX: number): string {
  return `M${centerX} 56.5a9.5 9.5 0 1 0 0 19 9.5 9.5 0 0 0 0-19zm0 6a3.5 3.5 0 1 1 0 7 3.5 3.5 0 0 1 0-7z`;
}

/** An autorickshaw in one colour, for the even-odd fill rule. The app icons are rendered from it too. */
export const LOGO_PATH = [CANOPY, REAR_WINDOW, BODY, createWheelPath(31), createWheelPath(100)].join('');

/** Returns the SVG transform that centres `LOGO_PATH` in a square and scales it to `widthFraction` of it. */
export function createLogoTransform(squareSize: number, widthFraction: number): string {
  const center = squareSize / 2;
  return `translate(${center} ${center}) scale(${(squareSize * widthFraction) / 104}) translate(-61 -42)`;
}
