import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { Highlight } from '@/domain/sync/records';
import { useNoteDraft } from '@/hooks/library/use-note-editor';
import { useDeleteWithUndo } from '@/hooks/sync/use-delete-with-undo';
import { suggestFromHighlight } from '@/services/practice/suggestions';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface HighlightCardProps {
  highlight: Highlight;
  /** Undefined until the device has fetched the title. */
  titleName: string | undefined;
  onOpen(highlight: Highlight): void;
  onEditNote(highlight: Highlight): void;
  onShare(highlight: Highlight): void;
}

/** Memoized, because every keystroke of a search renders the list again. */
export const HighlightCard = memo(function HighlightCard({
  highlight,
  titleName,
  onOpen,
  onEditNote,
  onShare,
}: HighlightCardProps): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  const openCommitmentSheet = useOpenCommitmentSheet();
  const [noteDraft] = useNoteDraft(highlight);
  return (
    <Card padding="none">
      <Touchable
        accessibilityHint="Opens the book at this passage"
        style={styles.link}
        onPress={() => onOpen(highlight)}
      >
        <Row gap="md" align="stretch">
          <View style={[styles.colorBar, { backgroundColor: HIGHLIGHT_COLORS[highlight.color] }]} />
          <Text variant="quotation" numberOfLines={8}>
            {highlight.text}
          </Text>
        </Row>
        {highlight.note ? (
          <Row gap="sm" align="flex-start">
            <Icon name="document-text-outline" size="sm" color="secondaryText" />
            <Text variant="caption" color="secondaryText">
              {highlight.note}
            </Text>
          </Row>
        ) : null}
      </Touchable>
      <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.source}>
        {[titleName, highlight.chapterName].filter(Boolean).join(' · ')}
      </Text>
      {noteDraft !== '' && (
        <Row style={styles.draftLink}>
          <TextButton isSmall color="goldText" label="Finish your unsaved note" onPress={() => onEditNote(highlight)} />
        </Row>
      )}
      <Row style={styles.footer}>
        <Row fill gap="xs">
          <Icon name="flag" size="sm" color="accent" />
          <TextButton
            isSmall
            isAdvancing
            label="Try this"
            onPress={() => openCommitmentSheet(suggestFromHighlight(highlight, titleName))}
          />
        </Row>
        <IconButton
          variant="plain"
          icon="create-outline"
          color="secondaryText"
          label={highlight.note ? 'Edit note' : 'Add a note'}
          onPress={() => onEditNote(highlight)}
        />
        <IconButton
          variant="plain"
          icon="share-outline"
          color="secondaryText"
          label="Share quote"
          onPress={() => onShare(highlight)}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="secondaryText"
          label="Delete highlight"
          onPress={() => deleteWithUndo(highlight)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  colorBar: { width: SPACING.xs, borderRadius: RADII.round },
  source: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  draftLink: { paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.xs, paddingLeft: SPACING.lg },
});
