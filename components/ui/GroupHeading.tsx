import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

/** The label above a group of rows within one list. */
export function GroupHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
