import { THEME_COLORS } from './colors';

const NEUTRAL_SURFACES = ['surface', 'surfaceMuted', 'primarySurface'];
const TEXT_TOKENS = ['text', 'textMuted', 'primary', 'success', 'error', 'warning'];

const TEXT_BACKGROUND_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => NEUTRAL_SURFACES.map((background) => [text, background])),
  ['success', 'successSurface'],
  ['error', 'errorSurface'],
  ['warning', 'warningSurface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onDisabled', 'disabled'],
  ['onAccent', 'accent'],
  ['textMuted', 'mapLand'],
];

// Relative luminance and contrast ratio as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_themeName, colors) => {
  it.each(TEXT_BACKGROUND_PAIRS)('has a contrast of 4.5:1 for %s on %s', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
