import { type ReactElement, useState } from 'react';

import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { useIsWideWindow } from '@/hooks/theme/use-is-wide-window';

import { Column, Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_CARD_COUNT = 4;

interface CardGridProps {
  cards: readonly ReactElement[];
  /** The label of the button that shows the cards after the first four. */
  expandLabel: string;
}

/** Equally wide cards in two columns, or four on a tablet. Large text halves the columns. */
export function CardGrid({ cards, expandLabel }: CardGridProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = (useIsWideWindow() ? 4 : 2) / (useHasLargeText() ? 2 : 1);
  const shownCards = isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT);
  const rowCount = Math.ceil(shownCards.length / columnCount);

  return (
    <Column>
      <Column gap="md">
        {Array.from({ length: rowCount }, (_row, rowIndex) => (
          <Row key={rowIndex} gap="md" align="stretch">
            {Array.from({ length: columnCount }, (_column, columnIndex) => (
              <Column key={columnIndex} fill>
                {shownCards[rowIndex * columnCount + columnIndex]}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      {cards.length > shownCards.length && (
        <TextButton isSmall isAdvancing label={expandLabel} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}
