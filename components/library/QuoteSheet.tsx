import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/layout';
import { PALETTES, type ThemeName } from '@/constants/palettes';
import { MAX_QUOTE_LENGTH, QUOTE_CARD } from '@/constants/quote-card';
import { PaletteContext } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { truncateText } from '@/domain/common/text';
import type { Highlight } from '@/domain/sync/records';
import { useQuoteImageSharing } from '@/hooks/library/use-highlight-sharing';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { formatAttributedQuotation } from '@/services/library/highlight-export';

import { QuoteCard } from './QuoteCard';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Forest' },
  { value: 'light', label: 'Paper' },
] as const;

interface QuoteSheetProps {
  highlight: Highlight;
  item: CatalogItem | undefined;
  onClose(): void;
}

export function QuoteSheet({ highlight, item, onClose }: QuoteSheetProps): ReactElement {
  const styles = useStyles();
  const { shareSheet, toasts } = useServices();
  const [themeName, setThemeName] = useState<ThemeName>('dark');
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const imageSharing = useQuoteImageSharing(cardRef);

  async function copyQuotation(): Promise<void> {
    await shareSheet.copyText(formatAttributedQuotation(highlight.text, item));
    onClose();
    toasts.showToast({ message: 'Quote copied' });
  }

  return (
    <Sheet isTitleHidden title="Share quote" gap="md" onClose={onClose}>
      {/* The frame rounds only the preview: transparent corners turn black in many apps. */}
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false}>
          <PaletteContext value={PALETTES[themeName]}>
            <QuoteCard text={truncateText(highlight.text.replace(/\s+/g, ' '), MAX_QUOTE_LENGTH)} item={item} />
          </PaletteContext>
        </View>
      </View>
      <SegmentedControl<ThemeName>
        label="Card style"
        options={THEME_OPTIONS}
        value={themeName}
        onChange={setThemeName}
      />
      {imageSharing.isError && <ErrorText message="Couldn’t share the image. Please try again." />}
      <Row gap="sm">
        <Button
          fill
          label="Share image"
          icon="share-outline"
          isLoading={imageSharing.isPending}
          onPress={imageSharing.mutate}
        />
        <IconButton icon="copy-outline" label="Copy text" onPress={copyQuotation} />
      </Row>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    width: '100%',
    maxWidth: QUOTE_CARD.maxWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
  },
}));
