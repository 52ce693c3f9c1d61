import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/error-boundary';
import { ServicesContext } from '@/hooks/use-services';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Services } from '@/services/create-services';
import { ThemeProvider } from '@/theme';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary dependencies={services.dependencies}>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
