import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useColorScheme, View } from 'react-native';
import { createColorVariables, THEME_COLORS, type ThemeColors, type ThemeName } from './colors';

const THEME_VARIABLES = {
  light: vars(createColorVariables(THEME_COLORS.light)),
  dark: vars(createColorVariables(THEME_COLORS.dark)),
};

const ThemeNameContext = createContext<ThemeName>('light');

/** Applies the system's colour scheme to both Tailwind classes and `useThemeColors`. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeNameContext value={themeName}>
      <View className="flex-1 bg-surface" style={THEME_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
