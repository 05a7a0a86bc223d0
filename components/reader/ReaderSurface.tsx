import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteContext } from '@/contexts/PaletteContext';
import { useReaderTheme } from '@/hooks/reader/use-reader-theme';

import { Column } from '../ui/Stack';

/** The root of the Reader, which has a theme of its own: page colour, safe areas and the matching palette. */
export function ReaderSurface({ isFocused, children }: { isFocused: boolean; children: ReactNode }): ReactElement {
  const { colors, palette } = useReaderTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <PaletteContext value={palette}>
      {isFocused && <StatusBar style={palette.name === 'dark' ? 'light' : 'dark'} />}
      <Column fill style={{ backgroundColor: colors.page }}>
        <Column fill style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}>
          {children}
        </Column>
      </Column>
    </PaletteContext>
  );
}
