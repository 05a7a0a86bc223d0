import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';

import { FixedContent } from './FixedContent';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  /** Controls at the right edge. */
  actions?: ReactNode;
}

/** The header of a tab screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <FixedContent>
      <Row gap="sm" style={styles.row}>
        <Column fill>
          {overline}
          <Text isCompact role="heading" variant="largeTitle" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    </FixedContent>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
