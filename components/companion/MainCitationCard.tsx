import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatTimecode } from '@/domain/common/format';
import type { Citation } from '@/domain/companion/companion';
import { suggestFromIdea } from '@/services/practice/suggestions';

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

/** The first citation of an answer. Without `citation.idea` it shows only the quotation. */
export function MainCitationCard({ citation, item, actions }: MainCitationCardProps): ReactElement {
  const { idea, cfiRange, startSec } = citation;
  const openCommitmentSheet = useOpenCommitmentSheet();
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
      <Row wrap gap="sm" align="stretch">
        {cfiRange !== null && (
          <Button
            isSmall
            variant="secondary"
            style={styles.button}
            icon="book-outline"
            label="Read"
            onPress={() => actions.onRead(item, cfiRange, citation.contentVersion)}
          />
        )}
        {startSec !== null && (
          <Button
            isSmall
            variant="secondary"
            style={styles.button}
            icon="headset-outline"
            label={cfiRange === null ? `Listen from ${formatTimecode(startSec)}` : 'Listen'}
            onPress={() => actions.onListen(item, citation)}
          />
        )}
        <Button
          isSmall
          isAdvancing
          icon="flag"
          label="Try this"
          style={styles.button}
          onPress={() => openCommitmentSheet(suggestFromIdea(item, citation))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
