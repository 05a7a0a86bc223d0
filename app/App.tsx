import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { PaletteContext } from '@/contexts/PaletteContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useAppFonts } from '@/hooks/theme/use-app-fonts';
import { usePreferredPalette } from '@/hooks/theme/use-preferred-palette';
import type { Services } from '@/services/services';
import type { SessionManager } from '@/services/session-manager';

import { AppNavigation } from './navigation/AppNavigation';

void preventAutoHideAsync();

function LoadedApp({ services, isAfterExpiry }: { services: Services; isAfterExpiry: boolean }): ReactElement {
  const palette = usePreferredPalette(services.appearance);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <PaletteContext value={palette}>
          <StatusBar style={palette.name === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>
            <AppNavigation isAfterExpiry={isAfterExpiry} />
          </ErrorBoundary>
        </PaletteContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** The entry point owns `sessionManager`, so playback and sync outlive a root view that Android recreates. */
export function App({ sessionManager }: { sessionManager: SessionManager }): ReactElement {
  const areFontsLoaded = useAppFonts();
  const { services, isAfterExpiry } = useStore(sessionManager.store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {areFontsLoaded && services && <LoadedApp services={services} isAfterExpiry={isAfterExpiry} />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
