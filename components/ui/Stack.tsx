import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, wrap, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, wrap && { flexWrap: 'wrap' }, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
