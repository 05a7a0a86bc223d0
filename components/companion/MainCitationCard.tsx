import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatTimecode } from '@/domain/common/format';
import type { Citation } from '@/domain/companion/companion';

import { CitationContent } from './CitationContent';
import { GuideLabel } from './GuideLabel';
import { openCitation, type ReplyActions } from './reply-actions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MainCitationCardProps {
  citation: Citation;
  item: CatalogItem;
  actions: ReplyActions;
}

/** The idea that an answer leads with. Without a study guide it is the passage alone. */
export function MainCitationCard({ citation, item, actions }: MainCitationCardProps): ReactElement {
  const { idea, cfiRange, startSec } = citation;
  return (
    <Card gap="md">
      {idea && (
        <Column gap="xs">
          <GuideLabel isAiDrafted={idea.isAiDrafted} />
          <Text role="heading" variant="title">
            {idea.headline}
          </Text>
          <Text color="secondaryText">{idea.explanation}</Text>
        </Column>
      )}
      <Touchable role="link" onPress={() => openCitation(actions, item, citation)}>
        <CitationContent citation={citation} item={item} />
      </Touchable>
      <Row gap="sm" align="stretch">
        {cfiRange !== null && (
          <Button
            fill
            isSmall
            icon="book-outline"
            label="Read"
            onPress={() => actions.onRead(item, cfiRange, citation.contentVersion)}
          />
        )}
        {startSec !== null && (
          <Button
            fill
            isSmall
            variant={cfiRange === null ? 'primary' : 'secondary'}
            icon="headset-outline"
            label={cfiRange === null ? `Listen from ${formatTimecode(startSec)}` : 'Listen'}
            onPress={() => actions.onListen(item, citation)}
          />
        )}
      </Row>
    </Card>
  );
}
