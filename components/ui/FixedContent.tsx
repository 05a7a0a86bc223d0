import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';

import { Column } from './Stack';

/** A part of a screen that does not scroll, such as filters above a list or the main button below it. */
export function FixedContent({ gap = 'sm', style, ...props }: ComponentProps<typeof Column>): ReactElement {
  return <Column gap={gap} style={[styles.content, style]} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.screenMargin, paddingVertical: SPACING.sm },
});
