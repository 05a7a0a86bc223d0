import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';

/** A card that fills its parent. With `hasNextCard`, the edge of another one shows below it. */
export function CardStack({ hasNextCard, children }: { hasNextCard: boolean; children: ReactNode }): ReactElement {
  return (
    <Entrance style={styles.stack}>
      {hasNextCard && <Card style={styles.nextCard} />}
      <Card padding={useIsNarrowWindow() ? 'lg' : 'xxl'} gap="xl" style={styles.card}>
        {children}
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, paddingBottom: SPACING.md },
  card: { flexGrow: 1 },
  nextCard: { position: 'absolute', left: SPACING.md, right: SPACING.md, bottom: 0, height: '50%' },
});
