const path = require('node:path');
const { THEME_COLORS } = require('./src/theme/colors.ts');

// The token `surfaceMuted` gives `bg-surface-muted`; ThemeProvider sets the variables.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [
    token.replace(/[A-Z]/g, '-$&').toLowerCase(),
    `var(--${token})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...colors },
    // The line heights leave room for the vowel signs above and below Indic letters.
    fontSize: {
      amount: ['44px', '54px'],
      display: ['32px', '42px'],
      headline: ['26px', '36px'],
      title: ['22px', '31px'],
      subtitle: ['17px', '25px'],
      body: ['15px', '22px'],
      caption: ['13px', '19px'],
      input: '17px',
    },
    extend: { borderRadius: { control: '14px', card: '16px', sheet: '28px' } },
  },
};
