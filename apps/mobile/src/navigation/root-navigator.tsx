import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { RoleSessionContext, useServices } from '@/hooks/use-services';
import { useThemeColors, useThemeName } from '@/theme';
import { AuthNavigator } from './auth-navigator';
import { DriverNavigator } from './driver-navigator';
import { RiderNavigator } from './rider-navigator';

function useNavigationTheme(): Theme {
  const dark = useThemeName() === 'dark';
  const { primary, surface, text, border, error } = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { primary, text, border, background: surface, card: surface, notification: error },
    }),
    [dark, primary, surface, text, border, error],
  );
}

/** Selects the navigator by the session and its role. */
export function RootNavigator(): ReactNode {
  const { sessionManager, dependencies } = useServices();
  const state = useStore(sessionManager.store);
  const theme = useNavigationTheme();
  // The splash screen is still shown.
  if (state.status === 'restoring') return null;

  return (
    <NavigationContainer theme={theme} onReady={dependencies.hideSplashScreen}>
      {state.status === 'signed_in' ? (
        <RoleSessionContext value={state.session}>
          {state.session.role === 'rider' ? <RiderNavigator /> : <DriverNavigator />}
        </RoleSessionContext>
      ) : (
        <AuthNavigator key={state.status} state={state} />
      )}
    </NavigationContainer>
  );
}
