import { THEME_COLORS, useThemeName } from '@/theme';

const LIGHT_ARTWORK_COLORS = {
  ...THEME_COLORS.light,
  navy: '#1A2582',
  navyHighlight: '#3644AD',
  yellowShade: '#E9A310',
  yellowHighlight: '#FFE28C',
  black: '#242935',
  tyre: '#12151D',
  tyreOutline: '#12151D',
  chrome: '#D3DAE6',
  glass: '#C4E0FF',
  white: '#FFFFFF',
  cabBody: '#F1F5FE',
  cabShade: '#A5B4D6',
  shadow: '#10196922',
  scenery: '#CDD7F5',
  sceneryDistant: '#DDE4F9',
  paper: '#FFFFFF',
  cloud: '#FFFFFF',
  road: '#B7C4EC',
  foliage: '#58B58A',
  skin: '#B9784E',
};

type ArtworkColors = typeof LIGHT_ARTWORK_COLORS;

// Navy and black are lighter here, or they would vanish against the dark surfaces.
const DARK_ARTWORK_COLORS: ArtworkColors = {
  ...LIGHT_ARTWORK_COLORS,
  ...THEME_COLORS.dark,
  navy: '#5468DB',
  navyHighlight: '#7F91F0',
  black: '#464F61',
  tyreOutline: '#64748B',
  shadow: '#00000055',
  scenery: '#33477A',
  sceneryDistant: '#273863',
  paper: '#DDE5F7',
  cloud: '#3B5088',
  road: '#2A3B68',
  foliage: '#3A8F70',
};

export function useArtworkColors(): ArtworkColors {
  return useThemeName() === 'dark' ? DARK_ARTWORK_COLORS : LIGHT_ARTWORK_COLORS;
}
