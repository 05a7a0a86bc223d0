import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, RADII, SPACING } from '@/constants/layout';
import type { Reply, ScopeSelection } from '@/domain/companion/companion';
import { useSuggestions } from '@/hooks/companion/use-suggestions';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const EXPLANATIONS = {
  book: 'Here I only answer from this title.',
  author: 'Here I only answer in this author’s own words.',
  general: 'I only answer from Cairnway’s books and courses.',
} as const;

/** Covers from the scope beside an empty slot. */
function ShelfIllustration({ selection }: { selection: ScopeSelection }): ReactElement {
  const styles = useStyles();
  const items = useSuggestions(selection).data?.starters.map(({ item }) => item) ?? [];
  const [leftItem] = items;
  const rightItem = items.find(({ id }) => id !== leftItem?.id);
  return (
    <Row gap="sm" align="flex-end" style={styles.shelf}>
      {leftItem && <Cover item={leftItem} />}
      <Column align="center" justify="center" style={styles.emptySlot}>
        <Icon name="search-outline" color="tertiaryText" />
      </Column>
      {rightItem && <Cover item={rightItem} />}
    </Row>
  );
}

export function NotFoundCard({ reply, selection }: { reply: Reply; selection: ScopeSelection }): ReactElement {
  return (
    <Card gap="lg" padding="xl">
      <ShelfIllustration selection={selection} />
      <Column gap="xs">
        <Text variant="smallTitle" align="center">
          {reply.text}
        </Text>
        <Text color="secondaryText" align="center">
          {reply.hasGeneralAnswer ? 'Another title does take it up.' : EXPLANATIONS[selection.scope]}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  shelf: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 2,
    borderBottomColor: palette.controlFill,
  },
  emptySlot: {
    width: COVER_WIDTHS.md,
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: RADII.badge / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.tertiaryText,
  },
}));
