import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Card } from '../ui/Card';

/** A card of `ListRow`s. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="xs">
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: SPACING.md } });
