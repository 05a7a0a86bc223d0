import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { PortalProvider } from 'react-native-teleport';

import { CommitmentSheetHost } from '@/components/practice/CommitmentSheetHost';
import { ReaderPages } from '@/components/reader/ReaderPages';
import { usePalette } from '@/contexts/PaletteContext';
import { useToastTimeout } from '@/hooks/feedback/use-toast-timeout';

import { LINKING_OPTIONS } from './linking';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';
import { useExpiryNavigation } from '../hooks/use-expiry-navigation';

export function AppNavigation({ isAfterExpiry }: { isAfterExpiry: boolean }): ReactElement {
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.name === 'dark',
      colors: { ...DefaultTheme.colors, background: palette.backgroundGradient[2] },
    }),
    [palette],
  );

  useToastTimeout();
  useExpiryNavigation(navigationRef, isAfterExpiry);

  return (
    <PortalProvider>
      <ReaderPages />
      <NavigationContainer ref={navigationRef} linking={LINKING_OPTIONS} theme={theme}>
        <CommitmentSheetHost>
          <StackNavigator />
        </CommitmentSheetHost>
      </NavigationContainer>
    </PortalProvider>
  );
}
