import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';

/** By default FlashList keeps the previous first row in view, which would hide a row added above it. */
const POSITION_NOT_MAINTAINED = { disabled: true };

/** A virtualized list with the screen margins. Rows supply their own vertical spacing. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_NOT_MAINTAINED}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.screenMargin, paddingBottom: SPACING.xxl },
});
