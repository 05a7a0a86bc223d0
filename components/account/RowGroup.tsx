import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Card } from '../ui/Card';

/** A card of `ListRow`s. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, paddingBottom: SPACING.xs } });
