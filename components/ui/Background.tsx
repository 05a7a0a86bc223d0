import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoverTint } from '@/constants/cover-tint';
import { RADII } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

/** The gradient behind every screen, with either two faint circles or the tint of a cover (`#RRGGBB`). */
export function Background({ tintColor }: { tintColor?: string }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tint = tintColor && getCoverTint(tintColor, palette);
  return (
    <View style={[StyleSheet.absoluteFill, styles.gradient]}>
      {tint ? (
        <View style={[styles.tint, { backgroundImage: `linear-gradient(${tint}, ${tint}00)` }]} />
      ) : (
        <>
          <View style={[styles.circle, styles.upperCircle]} />
          <View style={[styles.circle, styles.lowerCircle]} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  gradient: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundImage: `linear-gradient(${palette.backgroundGradient.join(', ')})`,
  },
  tint: { height: '50%' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: palette.backgroundCircle,
  },
  upperCircle: { width: 400, top: -120, right: -140 },
  lowerCircle: { width: 300, top: 240, left: -130 },
}));
