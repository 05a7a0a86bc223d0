import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { READER_BAR_HEIGHTS } from '@/constants/reader';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function HeaderBar({ onBack, children }: { onBack(): void; children?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton variant="plain" icon="chevron-back" label="Back" onPress={onBack} />
      <Row>{children}</Row>
    </Row>
  );
}

export function FooterBar({ children }: { children?: ReactNode }): ReactElement {
  return <Column style={styles.footer}>{children}</Column>;
}

interface CollapsedBarProps {
  bar: 'header' | 'footer' | 'footerRow';
  text: string;
  isBookmarked?: boolean;
  onPress(): void;
}

/** A bar whose controls are hidden. It shows one line of text. */
export function CollapsedBar({ bar, text, isBookmarked, onPress }: CollapsedBarProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the controls"
      style={[styles[bar], styles.collapsed]}
      onPress={onPress}
    >
      {isBookmarked && <Icon name="bookmark" size="xs" color="accent" />}
      <Text isCompact variant="caption" color="tertiaryText" align="center" numberOfLines={1}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { height: READER_BAR_HEIGHTS.header, paddingHorizontal: SPACING.sm },
  footer: {
    height: READER_BAR_HEIGHTS.footer,
    width: '100%',
    maxWidth: SIZES.maxContentWidth + 2 * SIZES.screenMargin,
    alignSelf: 'center',
    paddingHorizontal: SIZES.screenMargin,
  },
  footerRow: { flex: 1 },
  collapsed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxxl,
  },
});
