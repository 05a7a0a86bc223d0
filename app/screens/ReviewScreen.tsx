import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ReviewCardView } from '@/components/review/ReviewCardView';
import { ReviewProgress } from '@/components/review/ReviewProgress';
import { ReviewStatus } from '@/components/review/ReviewStatus';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useDailyReview } from '@/hooks/review/use-daily-review';
import { suggestFromHighlight, suggestFromIdea, type Suggestion } from '@/services/practice/suggestions';
import type { ReviewCard } from '@/services/review/daily-review';

import { useOpenSource } from '../hooks/use-open-source';
import { useTryThis } from '../hooks/use-try-this';
import type { StackScreenProps } from '../navigation/routes';

function suggestFromCard(card: ReviewCard, item: CatalogItem | undefined): Suggestion {
  if (card.kind === 'highlight') return suggestFromHighlight(card.highlight, item?.name);
  return suggestFromIdea({ id: card.itemId, name: item?.name ?? '' }, card.citation);
}

export function ReviewScreen({ navigation }: StackScreenProps<'Review'>): ReactElement {
  const review = useDailyReview();
  const { cards, doneCount } = review;
  const { itemById } = useItemSummaries(cards.map(({ itemId }) => itemId));
  const isFocused = useIsFocused();
  const openSource = useOpenSource();
  const tryThis = useTryThis();
  const [hasShownCard, setHasShownCard] = useState(false);

  const [card] = cards;
  const item = card && itemById.get(card.itemId);
  const suggestion = card && suggestFromCard(card, item);
  const cardCount = doneCount + cards.length;
  if (card && !hasShownCard) setHasShownCard(true);

  return (
    <Screen isForm>
      <ScreenHeader
        title="Daily review"
        backButton="close"
        onBack={navigation.goBack}
        actions={
          card && (
            <Text isCompact variant="caption" color="secondaryText">
              {doneCount + 1} of {cardCount}
            </Text>
          )
        }
      />
      {card && suggestion ? (
        <>
          <ReviewProgress cardNumber={doneCount + 1} cardCount={cardCount} />
          <ReviewCardView
            key={card.id}
            card={card}
            source={suggestion.source}
            item={item}
            hasNextCard={cards.length > 1}
            isFocused={isFocused}
            onOpenPassage={() => openSource(suggestion.source)}
            onTryThis={() => tryThis(suggestion)}
          />
        </>
      ) : (
        <ScrollContent>
          <ReviewStatus
            review={review}
            isJustFinished={hasShownCard && doneCount > 0}
            onClose={navigation.goBack}
            onBrowseCatalog={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
