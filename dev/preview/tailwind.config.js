const path = require('node:path');
const mobileConfig = require('../../apps/mobile/tailwind.config');

/** Applies the `fontScale` setting to a font size, or to a [font size, line height] pair. */
function scaleFontSize(size) {
  return Array.isArray(size) ? size.map(scaleFontSize) : `calc(${size} * var(--font-scale, 1))`;
}

const fontSize = Object.fromEntries(
  Object.entries(mobileConfig.theme.fontSize).map(([name, size]) => [name, scaleFontSize(size)]),
);

module.exports = {
  ...mobileConfig,
  theme: { ...mobileConfig.theme, fontSize },
  content: [...mobileConfig.content, path.join(__dirname, 'src/**/*.tsx')],
};
