import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatQuotation } from '@/domain/companion/companion';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import type { Highlight } from '@/domain/sync/records';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Cover } from '../catalog/Cover';
import { GuideLabel } from '../companion/GuideLabel';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A longer question at the `title` size pushes the quotation off a phone's screen. */
const MAX_LARGE_QUESTION_LENGTH = 60;

interface QuestionFaceProps {
  citation: IdeaCitation;
  item: CatalogItem | undefined;
}

export function QuestionFace({ citation: { idea }, item }: QuestionFaceProps): ReactElement {
  const coverWidth = useIsNarrowWindow() ? COVER_WIDTHS.sm : COVER_WIDTHS.lg;
  useAnnouncement(idea.question);
  return (
    <Column gap="lg" align="center" justify="center" style={useStyles().face}>
      {item && <Cover item={item} width={coverWidth} />}
      <Text variant="label" color="secondaryText">
        Do you remember?
      </Text>
      <Text role="heading" variant="title" align="center">
        {idea.question}
      </Text>
      <Column gap="sm" align="center">
        {item && (
          <Text variant="caption" color="secondaryText" align="center" numberOfLines={2}>
            {item.name}
          </Text>
        )}
        <GuideLabel isAiDrafted={idea.isAiDrafted} />
      </Column>
    </Column>
  );
}

export function IdeaFace({ citation }: { citation: IdeaCitation }): ReactElement {
  const styles = useStyles();
  const { question, headline, explanation, isAiDrafted } = citation.idea;
  const isQuestionSmall = useIsNarrowWindow() || question.length > MAX_LARGE_QUESTION_LENGTH;
  useAnnouncement(`${headline}. ${explanation}`);
  return (
    <Column gap="lg" style={styles.face}>
      <Column gap="sm" style={styles.question}>
        <Text variant="label" color="secondaryText">
          Do you remember?
        </Text>
        <Text role="heading" variant={isQuestionSmall ? 'smallTitle' : 'title'}>
          {question}
        </Text>
      </Column>
      <Column gap="xs">
        <GuideLabel isAiDrafted={isAiDrafted} />
        <Text variant="smallTitle" color="accent">
          {headline}
        </Text>
        <Text color="secondaryText">{explanation}</Text>
      </Column>
      <View style={styles.quotation}>
        <Text variant="quotation">{formatQuotation(citation)}</Text>
      </View>
    </Column>
  );
}

export function HighlightFace({ highlight: { text, note, color } }: { highlight: Highlight }): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <Column gap="xl" justify="center" style={styles.face}>
      <Text role="heading" variant="label" color="secondaryText">
        You highlighted
      </Text>
      <View style={[styles.passage, { borderLeftColor: HIGHLIGHT_COLORS[color] }]}>
        <Text variant="largeQuotation">{text}</Text>
      </View>
      {note ? (
        <Column gap="xs">
          <Text variant="label" color="tertiaryText">
            Your note
          </Text>
          <Text color="secondaryText">{note}</Text>
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  face: { flexGrow: 1 },
  question: { paddingBottom: SPACING.lg, borderBottomWidth: 1, borderBottomColor: palette.cardBorder },
  quotation: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: palette.accent },
  passage: { paddingLeft: SPACING.lg, borderLeftWidth: SPACING.xs },
}));
