import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { FixedContent } from './FixedContent';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** By window width. A longer title does not fit one line at the `largeTitle` size. */
const MAX_LARGE_TITLE_LENGTHS = { standard: { narrow: 12, wide: Infinity }, singleLine: { narrow: 5, wide: 7 } };

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  /** Controls at the right edge. */
  actions?: ReactNode;
  /** For a one-word title beside wide `actions`, which a second line would break in the middle. */
  isSingleLine?: boolean;
}

/** The header of a tab screen. */
export function TabHeader({ title, overline, actions, isSingleLine }: TabHeaderProps): ReactElement {
  const maxLengths = isSingleLine ? MAX_LARGE_TITLE_LENGTHS.singleLine : MAX_LARGE_TITLE_LENGTHS.standard;
  const isTitleSmall = title.length > maxLengths[useIsNarrowWindow() ? 'narrow' : 'wide'];
  return (
    <FixedContent>
      <Row gap="sm" style={styles.row}>
        <Column fill>
          {overline}
          <Text
            isCompact
            role="heading"
            variant={isTitleSmall ? 'title' : 'largeTitle'}
            numberOfLines={isSingleLine ? 1 : 2}
          >
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    </FixedContent>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
