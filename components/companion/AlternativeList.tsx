import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { Prompt } from '@/domain/companion/companion';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AlternativeListProps {
  alternatives: readonly Prompt[];
  onAsk(prompt: Prompt): void;
}

/** Other situations that the question might describe. */
export function AlternativeList({ alternatives, onAsk }: AlternativeListProps): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroll>
      <Row gap="sm">
        <Text variant="caption" color="secondaryText">
          Not quite?
        </Text>
        {alternatives.map((prompt) => (
          <Touchable key={prompt.text} style={styles.touchArea} onPress={() => onAsk(prompt)}>
            <Row style={styles.pill}>
              <Text variant="captionStrong" color="secondaryText">
                {prompt.text}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Row>
    </HorizontalScroll>
  );
}

const useStyles = createStylesHook((palette) => ({
  touchArea: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: SPACING.xxxl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: palette.inputBorder,
  },
}));
