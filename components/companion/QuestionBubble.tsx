import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Text } from '../ui/Text';

export function QuestionBubble({ text, ...props }: ViewProps & { text: string }): ReactElement {
  return (
    <View style={useStyles().bubble} {...props}>
      <Text selectable color="onAccent">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: palette.accent,
  },
}));
