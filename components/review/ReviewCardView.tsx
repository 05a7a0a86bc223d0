import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { CommitmentSource } from '@/domain/practice/commitment';
import { useCardActions } from '@/hooks/review/use-card-actions';
import { useReviewTime } from '@/hooks/review/use-review-time';
import type { ReviewCard } from '@/services/review/daily-review';

import { HighlightFace, IdeaFace, QuestionFace } from './CardFaces';
import { CardStack } from './CardStack';
import { SourceRow } from '../practice/SourceRow';
import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

const ANSWER_BUTTONS = [
  { answer: 'again', label: 'Again', variant: 'secondary' },
  { answer: 'good', label: 'Got it', variant: 'primary' },
] as const;

interface ReviewCardViewProps {
  card: ReviewCard;
  source: CommitmentSource;
  /** Undefined until the device has fetched it. */
  item: CatalogItem | undefined;
  hasNextCard: boolean;
  isFocused: boolean;
  onOpenPassage(): void;
  onTryThis(): void;
}

/** One card and its buttons. Give it `card.id` as its key, so that each idea starts with its question. */
export function ReviewCardView({
  card,
  source,
  item,
  hasNextCard,
  isFocused,
  onOpenPassage,
  onTryThis,
}: ReviewCardViewProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(card.kind === 'highlight');
  const { describeInterval, answerCard, retireCard } = useCardActions(card.id);
  useReviewTime(isFocused, isRevealed);

  return (
    <>
      <ScrollContent key={String(isRevealed)} gap="none" contentContainerStyle={styles.content}>
        <CardStack hasNextCard={hasNextCard}>
          {card.kind === 'highlight' && <HighlightFace highlight={card.highlight} />}
          {card.kind === 'idea' &&
            (isRevealed ? (
              <IdeaFace citation={card.citation} />
            ) : (
              <QuestionFace citation={card.citation} item={item} />
            ))}
          {isRevealed && (
            <Touchable
              aria-label={`Open the passage in ${source.itemName || source.sectionName}`}
              onPress={onOpenPassage}
            >
              <SourceRow hasChevron source={source} item={item} />
            </Touchable>
          )}
        </CardStack>
      </ScrollContent>
      <FixedContent gap="none" style={styles.footer}>
        <Row wrap justify={isRevealed ? 'space-between' : 'center'} style={styles.cardActions}>
          <TextButton isAdvancing isSmall color="secondaryText" label="Retire this card" onPress={retireCard} />
          {isRevealed && <TextButton label="Try this" onPress={onTryThis} />}
        </Row>
        {isRevealed ? (
          <Row gap="md" align="flex-start">
            {ANSWER_BUTTONS.map(({ answer, label, variant }) => (
              <Column key={answer} fill gap="xs">
                <Button isAdvancing label={label} variant={variant} onPress={() => answerCard(answer)} />
                <Text variant="caption" color="secondaryText" align="center">
                  Back {describeInterval(answer)}
                </Text>
              </Column>
            ))}
          </Row>
        ) : (
          <Column gap="xs">
            <Button isAdvancing label="Show the idea" onPress={() => setIsRevealed(true)} />
            <Text variant="caption" color="secondaryText" align="center">
              Answer it in your head first
            </Text>
          </Column>
        )}
      </FixedContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.none },
  cardActions: { paddingHorizontal: SPACING.sm },
});
