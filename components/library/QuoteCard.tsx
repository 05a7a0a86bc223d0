import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COVER_WIDTHS, ICON_SIZES, RADII, SPACING } from '@/constants/layout';
import { MIN_QUOTE_FONT_SIZE, QUOTE_CARD, QUOTE_FONT_SIZES } from '@/constants/quote-card';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Cover } from '../catalog/Cover';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface QuoteCardProps {
  text: string;
  item: CatalogItem | undefined;
}

function Attribution({ item }: { item: CatalogItem }): ReactElement {
  return (
    <Row fill gap="md">
      <Cover item={item} width={COVER_WIDTHS.xs} />
      <Column fill>
        <Text variant="captionStrong" numberOfLines={2} allowFontScaling={false}>
          {item.name}
        </Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={1} allowFontScaling={false}>
          {formatAuthorNames(item)}
        </Text>
      </Column>
    </Row>
  );
}

/** The shared image. It ignores the system font scale, so its layout is the same on every phone. */
export function QuoteCard({ text, item }: QuoteCardProps): ReactElement {
  const styles = useStyles();
  const fontSize = QUOTE_FONT_SIZES.find(({ maxLength }) => text.length <= maxLength)?.fontSize ?? MIN_QUOTE_FONT_SIZE;
  const fontStyle = { fontSize, lineHeight: fontSize * QUOTE_CARD.lineHeightRatio };

  return (
    <View style={styles.card}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <Column justify="center" style={styles.quotation}>
        <Text aria-hidden variant="largeTitle" allowFontScaling={false} style={styles.quotationMark}>
          “
        </Text>
        <Text variant="quotation" allowFontScaling={false} style={fontStyle}>
          {text}
        </Text>
      </Column>
      <Row gap="md" justify="flex-end" style={styles.footer}>
        {item && <Attribution item={item} />}
        <Column gap="xs" align="center">
          <Logo size={ICON_SIZES.lg} />
          <Text variant="label" color="secondaryText" allowFontScaling={false}>
            Cairnway
          </Text>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    minHeight: QUOTE_CARD.minHeight,
    gap: SPACING.xxl,
    padding: SPACING.xxl,
    overflow: 'hidden',
    backgroundImage: `linear-gradient(${palette.backgroundGradient.join(', ')})`,
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: palette.backgroundCircle,
  },
  topCircle: { width: '95%', top: '-28%', right: '-30%' },
  bottomCircle: { width: '70%', bottom: '-8%', left: '-34%' },
  quotation: { flexGrow: 1 },
  // The glyph fills only the upper half of its line.
  quotationMark: {
    fontSize: QUOTE_CARD.quotationMarkSize,
    lineHeight: QUOTE_CARD.quotationMarkSize * 1.2,
    marginTop: -SPACING.md,
    marginBottom: -QUOTE_CARD.quotationMarkSize / 2,
    color: palette.goldFill,
  },
  footer: { paddingTop: SPACING.lg, borderTopWidth: 1, borderTopColor: palette.cardBorder },
}));
