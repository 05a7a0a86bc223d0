import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatTimecode } from '@/domain/common/format';
import type { Citation } from '@/domain/companion/companion';

import { CitationContent } from './CitationContent';
import { GuideLabel } from './GuideLabel';
import { openCitation, type ReplyActions } from './reply-actions';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CitationCardProps {
  citation: Citation;
  item: CatalogItem;
  showsExplanation: boolean;
  actions: ReplyActions;
}

/** A further source of an answer, or one entry of a summary. The whole card opens the passage. */
export function CitationCard({ citation, item, showsExplanation, actions }: CitationCardProps): ReactElement {
  const { idea, cfiRange, startSec } = citation;
  const badge =
    cfiRange === null ? (
      <Badge icon="play" label={formatTimecode(startSec ?? 0)} />
    ) : (
      <Badge icon="book-outline" label="Read" />
    );

  return (
    <Touchable role="link" onPress={() => openCitation(actions, item, citation)}>
      <Card gap="sm">
        {idea && (
          <Column gap="xs">
            <GuideLabel isAiDrafted={idea.isAiDrafted} />
            <Text variant="smallTitle">{idea.headline}</Text>
            {showsExplanation && <Text color="secondaryText">{idea.explanation}</Text>}
          </Column>
        )}
        <CitationContent citation={citation} item={item} accessory={badge} />
      </Card>
    </Touchable>
  );
}
