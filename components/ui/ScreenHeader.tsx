import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';

import { FixedContent } from './FixedContent';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimize' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** A line under the title. */
  subtitle?: string;
  backButton?: keyof typeof BACK_BUTTONS;
  onBack(): void;
  /** Controls at the right edge. */
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  backButton = 'back',
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <FixedContent>
      <Row gap="md">
        <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack} />
        <Column fill>
          {title !== undefined && (
            <Text isCompact role="heading" variant="heading" align="center" numberOfLines={1}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text isCompact variant="footnote" color="secondaryText" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        <Row gap="sm" justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Row>
    </FixedContent>
  );
}

const styles = StyleSheet.create({ actions: { minWidth: SIZES.touchTarget } });
