import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { formatQuotation } from '@/domain/companion/companion';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_PASSAGE_LINE_COUNT = 3;

interface NumberedRowProps {
  number: number;
  isLocked?: boolean;
  children: ReactNode;
}

export function NumberedRow({ number, isLocked, children }: NumberedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      <Text variant="smallTitle" color={isLocked ? 'tertiaryText' : 'accent'} style={styles.number}>
        {number}
      </Text>
      {children}
    </Row>
  );
}

interface KeyIdeaRowProps {
  number: number;
  citation: IdeaCitation;
  onOpenPassage(): void;
  onTryThis(): void;
}

export function KeyIdeaRow({ number, citation, onOpenPassage, onTryThis }: KeyIdeaRowProps): ReactElement {
  const styles = useStyles();
  const { idea, chapterName } = citation;
  return (
    <NumberedRow number={number}>
      <Column fill gap="md">
        <Column gap="xs">
          <Text role="heading" variant="smallTitle">
            {idea.headline}
          </Text>
          <Text variant="caption" color="secondaryText">
            {idea.explanation}
          </Text>
        </Column>
        <Touchable role="link" style={styles.passage} onPress={onOpenPassage}>
          <Text variant="quotation" numberOfLines={MAX_PASSAGE_LINE_COUNT}>
            {formatQuotation(citation)}
          </Text>
          <Row gap="xs">
            <Text variant="captionStrong" color="accent" numberOfLines={2}>
              {chapterName}
            </Text>
            <Icon name="chevron-forward" size="xs" color="accent" />
          </Row>
        </Touchable>
        <Button
          isSmall
          variant="secondary"
          icon="flag-outline"
          label="Try this"
          aria-label={`Try this: ${idea.headline}`}
          style={styles.button}
          onPress={onTryThis}
        />
      </Column>
    </NumberedRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingVertical: SPACING.lg, borderBottomWidth: 1, borderBottomColor: palette.cardBorder },
  number: { minWidth: SPACING.lg, flexShrink: 0 },
  passage: { gap: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: palette.accent },
  button: { alignSelf: 'flex-start' },
}));
