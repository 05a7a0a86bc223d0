import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import type { ForegroundColor } from '@/constants/palettes';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ForegroundColor;
  isSmall?: boolean;
}

export function TextButton({ label, color = 'accent', isSmall, style, ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
