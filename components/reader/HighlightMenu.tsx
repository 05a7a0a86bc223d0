import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { VerticalBounds } from '@/domain/reader/reader-protocol';
import { type HighlightColor, highlightColorSchema } from '@/domain/sync/records';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { ActionBarItem } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const TOOLS_HEIGHT = 62;
const TRY_BUTTON_HEIGHT = SIZES.touchTarget + SPACING.sm;
const MENU_BORDER_WIDTH = 1;
/** Room for the selection handles below the text, and for iOS's Look Up menu above it. */
const CLEARANCES = { below: SPACING.xxl, above: SIZES.control + SPACING.sm };

interface HighlightMenuProps {
  bounds: VerticalBounds;
  /** Null for text that is not highlighted yet. */
  currentColor: HighlightColor | null;
  onPickColor(color: HighlightColor): void;
  onDelete(): void;
  onNote(): void;
  onAsk(): void;
  onCopy(): void;
  /** Offered for text that is highlighted already. */
  onTry(): void;
  onClose(): void;
}

/** Below the text if it fits, else above it, else over its middle. */
function calculateMenuTop({ top, bottom }: VerticalBounds, menuHeight: number, pageHeight: number): number {
  if (bottom + CLEARANCES.below + menuHeight <= pageHeight) return bottom + CLEARANCES.below;
  const topWhenAbove = top - CLEARANCES.above - menuHeight;
  return topWhenAbove >= 0 ? topWhenAbove : (pageHeight - menuHeight) / 2;
}

export function HighlightMenu({ bounds, currentColor, ...actions }: HighlightMenuProps): ReactElement {
  const styles = useStyles();
  const [pageHeight, setPageHeight] = useState(0);
  const menuHeight = TOOLS_HEIGHT + (currentColor ? TRY_BUTTON_HEIGHT : 0) + 2 * MENU_BORDER_WIDTH;
  const placement = { top: calculateMenuTop(bounds, menuHeight, pageHeight), opacity: pageHeight > 0 ? 1 : 0 };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
    >
      {/* The page dismisses a text selection itself, and a backdrop would cover its handles. */}
      {currentColor && (
        <Pressable role="button" aria-label="Dismiss" style={StyleSheet.absoluteFill} onPress={actions.onClose} />
      )}
      <Column role="toolbar" aria-label="Highlight menu" style={[styles.menu, placement]}>
        <Row style={styles.tools}>
          {highlightColorSchema.options.map((color) => (
            <Touchable
              key={color}
              aria-label={color === currentColor ? 'Delete highlight' : `Highlight ${color}`}
              style={styles.swatchButton}
              onPress={color === currentColor ? actions.onDelete : () => actions.onPickColor(color)}
            >
              <Column
                align="center"
                justify="center"
                style={[styles.swatch, { backgroundColor: HIGHLIGHT_COLORS[color] }]}
              >
                {color === currentColor && <Icon name="trash-outline" size="sm" color="onGold" />}
              </Column>
            </Touchable>
          ))}
          <ActionBarItem icon="create-outline" label="Note" onPress={actions.onNote} />
          <ActionBarItem icon="sparkles-outline" label="Ask" onPress={actions.onAsk} />
          <ActionBarItem icon="copy-outline" label="Copy" onPress={actions.onCopy} />
        </Row>
        {currentColor && (
          <Button isSmall isAdvancing icon="flag" label="Try this" style={styles.tryButton} onPress={actions.onTry} />
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  layer: { alignItems: 'center', paddingHorizontal: SPACING.xs / 2, pointerEvents: 'box-none' },
  menu: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth - SPACING.xl,
    paddingHorizontal: SPACING.xs - MENU_BORDER_WIDTH,
    borderWidth: MENU_BORDER_WIDTH,
    borderColor: palette.cardBorder,
    borderRadius: RADII.card,
    backgroundColor: palette.elevatedFill,
    boxShadow: palette.elevatedShadow,
  },
  tools: { height: TOOLS_HEIGHT },
  tryButton: { marginHorizontal: SPACING.xs, marginBottom: SPACING.sm },
  swatchButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: SPACING.sm - 1 },
  swatch: { flex: 1, borderRadius: RADII.round },
}));
