import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { formatQuotation } from '@/domain/companion/companion';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { GuideLabel } from '../companion/GuideLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_PASSAGE_LINE_COUNT = 2;

/** A chapter's key idea, below its row in Contents. */
export function ChapterIdea({ citation, onPress }: { citation: IdeaCitation; onPress(): void }): ReactElement {
  return (
    <Touchable role="link" style={useStyles().idea} onPress={onPress}>
      <GuideLabel isAiDrafted={citation.idea.isAiDrafted} />
      <Text variant="bodyStrong">{citation.idea.headline}</Text>
      <Text variant="caption" color="secondaryText" numberOfLines={MAX_PASSAGE_LINE_COUNT}>
        {formatQuotation(citation)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  idea: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: palette.cardBorder,
  },
}));
