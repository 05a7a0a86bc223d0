import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { UpdateScreen } from '@/components/app-update/UpdateScreen';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { FailureScreen } from '@/components/ui/FailureScreen';
import { PaletteContext } from '@/contexts/PaletteContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useAppFonts } from '@/hooks/theme/use-app-fonts';
import { usePreferredPalette } from '@/hooks/theme/use-preferred-palette';
import type { ThemePreference } from '@/services/device/appearance';
import type { Services } from '@/services/session/services';
import type { SessionManager } from '@/services/session/session-manager';

import { AppNavigation } from './navigation/AppNavigation';

void preventAutoHideAsync();

interface ThemedRootProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Replaces the splash screen with `children`. */
function ThemedRoot({ themePreference, children }: ThemedRootProps): ReactElement {
  const palette = usePreferredPalette(themePreference);
  useEffect(() => hideSplashScreen(), []);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

function LoadedApp({ services, isAfterExpiry }: { services: Services; isAfterExpiry: boolean }): ReactElement {
  const { themePreference } = useStore(services.appearance.store);
  const { status: updateStatus } = useStore(services.appUpdate.store);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ThemedRoot themePreference={themePreference}>
          <ErrorBoundary>
            {updateStatus === 'required' ? <UpdateScreen /> : <AppNavigation isAfterExpiry={isAfterExpiry} />}
          </ErrorBoundary>
        </ThemedRoot>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function LoadingFailure({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <ThemedRoot themePreference="system">
      <FailureScreen
        message="Cairnway couldn’t open its data on this phone. Nothing has been removed."
        onRetry={onRetry}
      />
    </ThemedRoot>
  );
}

/** The entry point owns `sessionManager`, so playback and sync outlive a root view that Android recreates. */
export function App({ sessionManager }: { sessionManager: SessionManager }): ReactElement {
  const areFontsLoaded = useAppFonts();
  const { services, isAfterExpiry, retryLoading } = useStore(sessionManager.store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {areFontsLoaded && services && <LoadedApp services={services} isAfterExpiry={isAfterExpiry} />}
          {areFontsLoaded && retryLoading && <LoadingFailure onRetry={retryLoading} />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
