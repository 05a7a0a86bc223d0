import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SIZES, SPACING, type SpacingName } from '@/constants/layout';

interface HorizontalScrollProps extends ComponentProps<typeof ScrollView> {
  gap?: SpacingName;
  /** Leaves room for the children's shadows without taking layout space. */
  hasShadows?: boolean;
}

/** A row of chips or cards that scrolls through the screen margins of its parent. */
export function HorizontalScroll({ gap = 'sm', hasShadows, ...props }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.viewport, hasShadows && styles.shadowViewport]}
      contentContainerStyle={[styles.content, hasShadows && styles.shadowContent, { gap: SPACING[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.screenMargin },
  content: { paddingHorizontal: SIZES.screenMargin },
  shadowViewport: { marginBottom: -SPACING.lg },
  shadowContent: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
