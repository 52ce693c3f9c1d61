import type { ReactNode } from 'react';
import { createColorVariables, THEME_COLORS, type ThemeColors } from '@/theme';

function createRootRule(colors: ThemeColors): string {
  const declarations = Object.entries(createColorVariables(colors)).map(
    ([name, color]) => `${name}: ${color};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

/** Declares the colour variables for elements outside ThemeProvider's, which in a browser include modals. */
export function ThemeStyle(): ReactNode {
  const { light, dark } = THEME_COLORS;
  return (
    <style>{`${createRootRule(light)} @media (prefers-color-scheme: dark) { ${createRootRule(dark)} }`}</style>
  );
}
