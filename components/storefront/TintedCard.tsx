import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getCoverTint } from '@/constants/cover-tint';
import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { Touchable, type TouchableProps } from '../ui/Touchable';

/** A pressable surface in the tint of the cover of `item`. */
export function TintedCard({
  item,
  style,
  ...props
}: TouchableProps & { item: CatalogItem | undefined }): ReactElement {
  const palette = usePalette();
  const backgroundColor = item ? getCoverTint(item.coverColor, palette) : palette.controlFill;
  return <Touchable style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADII.card } });
