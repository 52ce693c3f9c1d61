const LIGHT_COLORS = {
  primary: '#101969',
  onPrimary: '#FFFFFF',
  primarySurface: '#EBEFFC',
  pickup: '#0366FB',
  drop: '#ED4557',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F7FC',
  border: '#E5EBF2',
  disabled: '#C7CDD8',
  onDisabled: '#474E5A',
  text: '#111111',
  textMuted: '#5F6774',
  success: '#15753F',
  successSurface: '#DBF5E3',
  error: '#B91C1C',
  errorSurface: '#FEE2E2',
  warning: '#7A4B00',
  warningSurface: '#FFF3D1',
  star: '#F28C0D',
  accent: '#FFC629',
  onAccent: '#111111',
  markerOutline: '#FFFFFF',
  backdrop: '#0F172A80',
  mapLand: '#EBF0F7',
  mapBlock: '#E1E7F1',
  mapStreet: '#FFFFFF',
  mapHighway: '#FFEDB8',
  mapPark: '#CFEBD4',
  mapWater: '#BBDAF7',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  primary: '#8FB4FF',
  onPrimary: '#0F172A',
  primarySurface: '#1D2B4F',
  pickup: '#5B9DFF',
  drop: '#FF6B7A',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  border: '#334155',
  disabled: '#475569',
  onDisabled: '#CBD5E1',
  text: '#F8FAFC',
  textMuted: '#A8B3C5',
  success: '#86EFAC',
  successSurface: '#14412A',
  error: '#FCA5A5',
  errorSurface: '#4C1D1D',
  warning: '#FCD97D',
  warningSurface: '#42320F',
  star: '#FBBF24',
  accent: '#FFC629',
  onAccent: '#111111',
  markerOutline: '#FFFFFF',
  backdrop: '#000000A6',
  mapLand: '#1B2538',
  mapBlock: '#212D43',
  mapStreet: '#33425C',
  mapHighway: '#4C5B78',
  mapPark: '#193A35',
  mapWater: '#122F52',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Maps each token to the CSS variable that tailwind.config.js refers to. */
export function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]));
}
