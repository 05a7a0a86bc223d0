import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { FixedContent } from './FixedContent';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** In a narrow window, a longer title would wrap at the `largeTitle` size. */
const MAX_LARGE_TITLE_LENGTH = 12;

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  /** Controls at the right edge. */
  actions?: ReactNode;
}

/** The header of a tab screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const isTitleSmall = useIsNarrowWindow() && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <FixedContent>
      <Row gap="sm" style={styles.row}>
        <Column fill>
          {overline}
          <Text isCompact role="heading" variant={isTitleSmall ? 'title' : 'largeTitle'} numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    </FixedContent>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
