import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import { type Citation, formatQuotation } from '@/domain/companion/companion';

import type { ReplyActions } from './reply-actions';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CitationCardProps {
  citation: Citation;
  number: number;
  title: CatalogItem;
  showsAuthor: boolean;
  actions: ReplyActions;
}

export function CitationCard({ citation, number, title, showsAuthor, actions }: CitationCardProps): ReactElement {
  const { cfiRange, chapterName, startSec } = citation;
  return (
    <Column>
      <Touchable
        role="link"
        accessibilityHint="Opens the book at this passage"
        onPress={() => actions.onRead(title, cfiRange)}
      >
        <Card gap="xs">
          {showsAuthor && (
            <Text variant="label" color="tertiaryText" numberOfLines={1}>
              {formatAuthorNames(title)}
            </Text>
          )}
          <Text variant="quotation">{formatQuotation(citation)}</Text>
          <Row gap="sm" style={styles.source}>
            <Badge label={String(number)} />
            <Column fill style={startSec !== null && styles.besideListenButton}>
              <Text variant="captionStrong" color="accent" numberOfLines={2}>
                {title.name} · {chapterName}
              </Text>
            </Column>
            <Icon name="chevron-forward" size="sm" color="secondaryText" />
          </Row>
        </Card>
      </Touchable>
      {/* A sibling of the card, because screen readers cannot reach a control inside another. */}
      {startSec !== null && (
        <IconButton
          variant="plain"
          icon="headset-outline"
          color="secondaryText"
          label={`Listen to passage ${number}`}
          style={styles.listenButton}
          onPress={() => actions.onListen(title, startSec)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  source: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.sm },
  besideListenButton: { marginRight: SIZES.touchTarget - SPACING.md },
  listenButton: { position: 'absolute', right: SPACING.xxxl, bottom: SPACING.sm },
});
