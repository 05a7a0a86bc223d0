import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { IdeaCitation, ItemIdeas } from '@/domain/guide/guide-endpoints';
import { useItemIdeas } from '@/hooks/guide/use-item-ideas';

import { KeyIdeaRow, NumberedRow } from './KeyIdeaRow';
import { GuideLabel } from '../companion/GuideLabel';
import { LockIcon } from '../sample/LockIcon';
import { Card } from '../ui/Card';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_IDEA_COUNT = 2;

export interface KeyIdeaActions {
  onOpenPassage(citation: IdeaCitation): void;
  onTryThis(citation: IdeaCitation): void;
  onUnlock(): void;
}

function KeyIdeaList({ ideas, actions }: { ideas: ItemIdeas; actions: KeyIdeaActions }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const citations = ideas.citations.filter(({ idea }) => idea.isKey);
  const visibleCitations = isExpanded ? citations : citations.slice(0, COLLAPSED_IDEA_COUNT);
  const [firstLockedIdea] = ideas.lockedKeyIdeas;
  const totalCount = citations.length + ideas.lockedKeyIdeas.length;
  const hiddenCount = totalCount - visibleCitations.length - (firstLockedIdea ? 1 : 0);

  return (
    <Card padding="none">
      <Column style={styles.list}>
        {visibleCitations.map((citation, index) => (
          <KeyIdeaRow
            key={citation.idea.id}
            number={index + 1}
            citation={citation}
            onOpenPassage={() => actions.onOpenPassage(citation)}
            onTryThis={() => actions.onTryThis(citation)}
          />
        ))}
        {firstLockedIdea && (
          <NumberedRow isLocked number={citations.length + 1}>
            <Row fill gap="sm" justify="space-between">
              <Text variant="smallTitle" color="secondaryText" numberOfLines={2}>
                From “{firstLockedIdea.chapterName}”
              </Text>
              <LockIcon />
            </Row>
          </NumberedRow>
        )}
        <Row wrap justify="space-between" style={styles.footer}>
          <Text variant="caption" color="secondaryText">
            {hiddenCount > 0 ? `And ${hiddenCount} more` : `${totalCount} in all`}
          </Text>
          {firstLockedIdea && (
            <TextButton isSmall color="goldText" label={`Unlock all ${totalCount}`} onPress={actions.onUnlock} />
          )}
          {citations.length > COLLAPSED_IDEA_COUNT && (
            <TextButton
              isSmall
              label={isExpanded ? 'Show fewer' : `Show all ${totalCount}`}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

/** The key ideas of an item that has a study guide, each with its passage. */
export function KeyIdeas({ itemId, actions }: { itemId: string; actions: KeyIdeaActions }): ReactElement | null {
  const { data: ideas, error, refetch } = useItemIdeas(itemId);
  if (ideas && ideas.lockedKeyIdeas.length === 0 && !ideas.citations.some(({ idea }) => idea.isKey)) return null;
  if (!ideas && error) return <ErrorBanner title="The key ideas didn’t load" error={error} onRetry={refetch} />;

  const guideIdea = ideas?.citations[0]?.idea;
  return (
    <Section title="Key ideas" accessory={guideIdea && <GuideLabel isAiDrafted={guideIdea.isAiDrafted} />}>
      {ideas ? (
        <KeyIdeaList ideas={ideas} actions={actions} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={COLLAPSED_IDEA_COUNT * 2 * SIZES.control} radius="card" />
        </Skeleton>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  footer: { minHeight: SIZES.control, alignContent: 'center', columnGap: SPACING.md },
});
